import { type KeyedQuestion, type KeyedSection, questionsOf } from '@online-classes/contract';
import { omit } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import type { Form } from '../../../ui/form';
import { useUploads } from '../../files/useUploads';
import { type BuilderValues, filled } from './values';

/** Changes to the paper's shape. Each starts from the form's values of that moment, so a late upload undoes nothing. */
export function paperEdits({ fields }: Form<BuilderValues>) {
  function change(edit: (sections: KeyedSection[]) => KeyedSection[]) {
    const sections = filled(edit(fields.getValues('details.sections')));
    fields.setValue('details.sections', sections);
    // Errors are kept by position, which may just have changed.
    if (fields.getFieldState('details.sections').invalid) void fields.trigger('details.sections');
    return sections;
  }

  const changeEach = (edit: (question: KeyedQuestion) => Partial<KeyedQuestion> | undefined) =>
    change((sections) =>
      sections.map((section) => ({
        ...section,
        questions: section.questions.map((each) => ({ ...each, ...edit(each) })),
      })),
    );

  return {
    change,
    changeEach,
    changeQuestion: (id: string, edit: (question: KeyedQuestion) => Partial<KeyedQuestion>) =>
      changeEach((question) => (question.id === id ? edit(question) : undefined)),
    changeQuestionsOf: (sectionId: string, edit: (questions: KeyedQuestion[]) => KeyedQuestion[]) =>
      change((sections) =>
        sections.map((each) => (each.id === sectionId ? { ...each, questions: edit(each.questions) } : each)),
      ),
    dismissWarnings: (id: string) => fields.setValue('warnings', omit(fields.getValues('warnings'), [id])),
  };
}

/** The paper as it stands. It redraws its caller at every keystroke. */
export function usePaper(form: Form<BuilderValues>) {
  const [sections, warnings] = useWatch({
    control: form.fields.control,
    name: ['details.sections', 'warnings'],
  });
  return { sections, questions: questionsOf(sections), warnings, ...paperEdits(form) };
}

export type PaperUploads = ReturnType<typeof usePaperUploads>;

export const usePaperUploads = () => ({
  question: useUploads('question'),
  solution: useUploads('solution'),
  paper: useUploads('paper'),
});

/** What every part of the builder is handed. */
export interface Editing {
  form: Form<BuilderValues>;
  /** A student has started, so the set of questions is fixed. */
  locked: boolean;
  uploads: PaperUploads;
}
