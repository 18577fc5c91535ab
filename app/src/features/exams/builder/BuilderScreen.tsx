import {
  allTexts,
  correctionsBetween,
  exams,
  isRefusal,
  isSavable,
  type KeyedQuestion,
  papers,
  questionsOf,
  type ReplyOf,
  type RescorePreview,
  strayTexIn,
  texIn,
} from '@online-classes/contract';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import type { Account } from '../../../core/account';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { useRead } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import { Button, Columns, LoadedScreen, Notice, Screen, useFeedback } from '../../../ui';
import { type Draft, DraftKeeper, FormFailure, useForm, WithDraft } from '../../../ui/form';
import { fileStrings } from '../../files/strings';
import { RescoreDialog } from '../oversight/RescoreDialog';
import { withoutBlanks } from './layout';
import { Questions } from './Questions';
import { Settings } from './Settings';
import { builderStrings } from './strings';
import { paperEdits, usePaperUploads } from './usePaper';
import { blankExam, BuilderValues, filled, isWritten } from './values';
import { unanswered } from './Warnings';

type Saved = ReplyOf<typeof exams.paper> & { id: string };

const valuesOf = ({ id, details, revision }: Saved): BuilderValues => ({
  id,
  details: { ...details, sections: filled(details.sections) },
  basedOn: revision,
  editorId: newId(),
  warnings: {},
});

async function firstWithBadFormula({ call }: Account, questions: KeyedQuestion[]) {
  const { failures } = await call(papers.typeset, { body: { tex: texIn(allTexts(questions)) } });
  return questions.find((question) => {
    const texts = allTexts([question]);
    return strayTexIn(texts).length > 0 || failures.some(({ tex }) => texIn(texts).includes(tex));
  });
}

function Builder({ saved, draft }: { saved?: Saved; draft: Draft<BuilderValues> }) {
  const t = useStrings(builderStrings);
  const common = useStrings(commonStrings);
  const { stillUploading } = useStrings(fileStrings);
  const go = useGo();
  const account = useAccount();
  const { toast, confirm } = useFeedback();
  const uploads = usePaperUploads();
  const [openId, setOpenId] = useState<string>();
  const [rescore, setRescore] = useState<{ values: BuilderValues; preview: RescorePreview }>();
  const [initial] = useState(
    () => draft.restored ?? (saved ? valuesOf(saved) : blankExam(account.clock.now())),
  );
  const locked = saved?.hasAttempts ?? false;

  async function send({ id, details, basedOn, editorId }: BuilderValues, reason?: string) {
    try {
      await account.write(exams.save, { params: { id }, body: { details, basedOn, editorId, reason } });
    } catch (error) {
      if (isRefusal(error, 'formula_invalid'))
        setOpenId((await firstWithBadFormula(account, questionsOf(details.sections)))?.id);
      throw error;
    }
    draft.forget();
    go.instead('Exam', { id });
  }

  const form = useForm({
    schema: BuilderValues,
    initial,
    submitsOnEnter: false,
    async onSubmit(values) {
      const { sections } = values.details;
      // The server checks the formulas again, so they need nobody's word.
      const unchecked = questionsOf(sections).filter((each) =>
        unanswered(each, values.warnings[each.id]).some(({ code }) => !code.startsWith('formula')),
      );
      if (unchecked.length > 0 && !(await confirm(t.saveUnchecked(unchecked.length))))
        return setOpenId(unchecked[0]?.id);
      if (!saved?.hasAttempts || correctionsBetween(saved.details.sections, sections).length === 0)
        return send(values);
      setRescore({
        values,
        preview: await account.call(exams.previewRescore, { params: { id: saved.id }, body: { sections } }),
      });
    },
    onInvalid: () => toast(common.fixErrors),
  });

  async function save(published: boolean) {
    if (Object.values(uploads).some(({ unfinished }) => unfinished.length > 0)) return toast(stillUploading);
    const current = () => questionsOf(form.fields.getValues('details.sections'));
    const blanks = current().filter((each) => !isWritten(each)).length;
    if (blanks > 0 && blanks < current().length) {
      if (!(await confirm(t.dropBlanks(blanks)))) return;
      paperEdits(form).change(withoutBlanks);
    }
    const unfinished = current().find((each) => !isSavable(each, published));
    if (unfinished) setOpenId(unfinished.id);
    form.fields.setValue('details.published', published);
    return form.submit();
  }

  const editing = { form, locked, uploads };
  const footer = (
    <>
      <FormFailure form={form} />
      {!locked && <Button kind="secondary" label={t.saveDraft} onPress={() => save(false)} />}
      <Button label={saved?.details.published ? common.save : t.publish} onPress={() => save(true)} />
    </>
  );

  return (
    <Screen title={t.title} footer={footer}>
      <DraftKeeper
        form={form}
        draft={draft}
        worthKeeping={({ details }) =>
          details.title !== '' || questionsOf(details.sections).some(({ text }) => text)
        }
      />
      {locked && <Notice text={t.locked} />}
      <Columns weights={[1, 1.6]}>
        <Settings {...editing} />
        <Questions {...editing} openId={openId} onOpen={setOpenId} />
      </Columns>
      {rescore && (
        <RescoreDialog
          preview={rescore.preview}
          onConfirm={(reason) => send(rescore.values, reason)}
          onClose={() => setRescore(undefined)}
        />
      )}
    </Screen>
  );
}

export const NewExamScreen = () => (
  <WithDraft<BuilderValues> name="exam">{(draft) => <Builder draft={draft} />}</WithDraft>
);

export function EditExamScreen({ id }: { id: string }) {
  // Never from the cache: an editor that starts from an old revision could not save.
  const paper = useRead(exams.paper, { params: { id } }, { gcTime: 0 });
  return (
    <LoadedScreen title={useStrings(builderStrings).title} reading={paper}>
      {(saved) => (
        <WithDraft<BuilderValues> name={`exam/${id}`}>
          {(draft) => <Builder saved={{ id, ...saved }} draft={draft} />}
        </WithDraft>
      )}
    </LoadedScreen>
  );
}
