import { exams, type ReplyOf } from '@online-classes/contract';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { useRead } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import { Button, Card, Columns, LoadedScreen, Notice, Screen, Section, useFeedback } from '../../../ui';
import {
  CheckField,
  DateTimeField,
  type Draft,
  DraftKeeper,
  type Form,
  FormFailure,
  NumberField,
  TextField,
  useField,
  useForm,
  WithDraft,
} from '../../../ui/form';
import { BatchPicker } from '../../batches/BatchPicker';
import { fileStrings } from '../../files/strings';
import { useUploads } from '../../files/useUploads';
import { Questions } from './Questions';
import { builderStrings } from './strings';
import { blankExam, BuilderValues } from './values';

type Saved = ReplyOf<typeof exams.paper> & { id: string };

function Settings({ form, locked }: { form: Form<BuilderValues>; locked: boolean }) {
  const t = useStrings(builderStrings);
  const batches = useField<BuilderValues, string[]>({ form, name: 'details.batchIds' });
  return (
    <Section title={t.settings}>
      <Card gap="lg">
        <TextField form={form} name="details.title" label={t.testTitle} />
        <BatchPicker
          value={batches.value[0]}
          error={batches.error}
          disabled={locked}
          onChange={(id) => batches.change([id])}
        />
        <NumberField
          form={form}
          name="details.durationMin"
          label={t.duration}
          inputMode="numeric"
          disabled={locked}
        />
        <NumberField
          form={form}
          name="details.sections.0.marking.negativeMarks"
          label={t.negativeMarks}
          ignoreSign
        />
        <DateTimeField form={form} name="details.opensAt" label={t.opens} disabled={locked} />
        <DateTimeField form={form} name="details.closesAt" label={t.closes} hint={t.closesHint} />
        <CheckField
          form={form}
          name="details.stopsAtClose"
          label={t.stopsAtClose}
          hint={t.stopsAtCloseHint}
          disabled={locked}
        />
        <CheckField form={form} name="details.holdsScores" label={t.holdsScores} hint={t.holdsScoresHint} />
      </Card>
    </Section>
  );
}

function Builder({ saved, draft }: { saved?: Saved; draft: Draft<BuilderValues> }) {
  const t = useStrings(builderStrings);
  const common = useStrings(commonStrings);
  const go = useGo();
  const { write, clock } = useAccount();
  const { toast } = useFeedback();
  const [open, setOpen] = useState(0);
  const { stillUploading } = useStrings(fileStrings);
  const uploads = useUploads('question');
  const [initial] = useState(
    () =>
      draft.restored ??
      (saved
        ? { id: saved.id, details: saved.details, basedOn: saved.revision, editorId: newId() }
        : blankExam(clock.now())),
  );
  const locked = saved?.hasAttempts ?? false;

  const form = useForm({
    schema: BuilderValues,
    initial,
    submitsOnEnter: false,
    async onSubmit({ id, ...body }) {
      await write(exams.save, { params: { id }, body });
      draft.forget();
      go.instead('Exam', { id });
    },
    onInvalid({ details }) {
      const firstInvalid = details?.sections?.[0]?.questions?.findIndex?.(Boolean) ?? -1;
      if (firstInvalid >= 0) setOpen(firstInvalid);
      toast(common.fixErrors);
    },
  });

  function save(published: boolean) {
    if (uploads.unfinished.length > 0) return toast(stillUploading);
    form.fields.setValue('details.published', published);
    return form.submit();
  }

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
          details.title !== '' || details.sections.some(({ questions }) => questions.some(({ text }) => text))
        }
      />
      {locked && <Notice text={t.locked} />}
      <Columns weights={[1, 1.4]}>
        <Settings form={form} locked={locked} />
        <Questions form={form} locked={locked} uploads={uploads} open={open} onOpen={setOpen} />
      </Columns>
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
