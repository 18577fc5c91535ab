import { batches, type Course, CourseDetails } from '@online-classes/contract';
import { difference, minBy } from 'es-toolkit';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useQuestion } from '../../ui';
import { CheckField, FormDialog, ParsedField, TextField, useForm, useIdOf } from '../../ui/form';
import { batchStrings } from './strings';

const splitSubjects = (text: string) =>
  text
    .split(/[,;\n]/)
    .map((subject) => subject.trim())
    .filter(Boolean);

export function CourseDialog({ course, onClose }: { course?: Course; onClose: () => void }) {
  const t = useStrings(batchStrings);
  const { write } = useAccount();
  const id = useIdOf(course);
  const { confirm, dialog } = useQuestion();

  /** Only the admin knows whether a subject was respelt or replaced by another. */
  async function askOfRenames(before: string[], after: string[]) {
    const renames = [];
    let added = difference(after, before);
    for (const from of difference(before, after)) {
      const to = minBy(added, (each) => Math.abs(after.indexOf(each) - before.indexOf(from)));
      if (!to || !(await confirm(t.renameQuestion(from, to)))) continue;
      renames.push({ from, to });
      added = difference(added, [to]);
    }
    return renames;
  }

  const form = useForm({
    schema: CourseDetails,
    initial: course ?? { title: '', description: '', subjects: [], archived: false },
    refusals: { name_taken: 'title' },
    async onSubmit(details) {
      const renamedSubjects = await askOfRenames(course?.subjects ?? [], details.subjects);
      await write(batches.saveCourse, { params: { id }, body: { ...details, renamedSubjects } });
      onClose();
    },
  });
  return (
    <FormDialog title={course ? t.editCourse : t.newCourse} form={form} onClose={onClose}>
      <TextField form={form} name="title" label={t.courseTitle} autoFocus={!course} />
      <ParsedField
        form={form}
        name="subjects"
        label={t.subjects}
        hint={t.subjectsHint}
        fromText={splitSubjects}
        toText={(subjects) => subjects.join(', ')}
      />
      <TextField form={form} name="description" label={t.description} multiline />
      {course && <CheckField form={form} name="archived" label={t.archive} hint={t.archiveCourseHint} />}
      {dialog}
    </FormDialog>
  );
}
