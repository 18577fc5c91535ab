import { type Batch, DoubtDetails, MAX_DOUBT_PHOTOS } from '@online-classes/contract';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useGo } from '../../core/routes';
import type { LocalFile } from '../../fileCapabilities';
import { Button, Card, EmptyState, LoadedScreen, Screen } from '../../ui';
import {
  ChipsField,
  type Draft,
  DraftKeeper,
  Field,
  FormFailure,
  TextField,
  useForm,
  useIdOf,
  WithDraft,
} from '../../ui/form';
import { BatchField } from '../batches/BatchPicker';
import { useMyBatches } from '../batches/queries';
import { FilePicker } from '../files/FilePicker';
import { useAskBeforeLeaving } from '../files/useAskBeforeLeaving';
import { laneOf, queuedDoubts } from './queue';
import { doubtStrings } from './strings';

function AskForm({ batches, draft }: { batches: Batch[]; draft: Draft<DoubtDetails> }) {
  const t = useStrings(doubtStrings);
  const go = useGo();
  const { outbox } = useAccount();
  const id = useIdOf();
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [preparing, setPreparing] = useState(false);
  const [stage, setStage] = useState<'writing' | 'tried' | 'queued'>('writing');
  const subjectsOf = (batchId: string) =>
    batches.find((batch) => batch.id === batchId)?.course.subjects ?? [];

  // It leaves from an effect, by when the question about unsent photos has been lifted.
  useAskBeforeLeaving(files.length > 0 && stage !== 'queued', 'unsent');
  useEffect(() => {
    if (stage === 'queued') go.section('Doubts');
  }, [stage, go]);

  const form = useForm({
    schema: DoubtDetails.refine(({ batchId, subject }) => subjectsOf(batchId).includes(subject), {
      path: ['subject'],
      error: 'required',
    }),
    initial: draft.restored ?? { batchId: batches[0]?.id ?? '', subject: '', text: '' },
    async onSubmit(details) {
      if (files.length === 0) return;
      await outbox.addWithFiles(queuedDoubts, laneOf(id), details, files, id);
      draft.forget();
      setStage('queued');
    },
  });
  const subjects = subjectsOf(useWatch({ control: form.fields.control, name: 'batchId' }));

  function send() {
    setStage('tried');
    return form.submit();
  }

  return (
    <Screen
      title={t.ask}
      width="form"
      footer={
        <>
          <FormFailure form={form} />
          <Button icon={Send} label={t.send} disabled={preparing} onPress={send} />
        </>
      }
    >
      <DraftKeeper form={form} draft={draft} worthKeeping={({ text }) => text !== ''} />
      <Card gap="lg">
        <Field label={t.photo} error={stage === 'tried' && files.length === 0 ? t.photoNeeded : undefined}>
          <FilePicker
            purpose="doubt"
            takesPaste
            max={MAX_DOUBT_PHOTOS}
            files={files}
            setFiles={setFiles}
            onPreparing={setPreparing}
          />
        </Field>
        {batches.length > 1 && <BatchField form={form} name="batchId" />}
        <ChipsField
          form={form}
          name="subject"
          label={t.subject}
          choices={Object.fromEntries(subjects.map((subject) => [subject, subject]))}
        />
        <TextField form={form} name="text" label={t.text} multiline />
      </Card>
    </Screen>
  );
}

export function AskScreen() {
  const t = useStrings(doubtStrings);
  return (
    <LoadedScreen title={t.ask} reading={useMyBatches()}>
      {(batches) =>
        batches.length > 0 ? (
          <WithDraft<DoubtDetails> name="doubt">
            {(draft) => <AskForm batches={batches} draft={draft} />}
          </WithDraft>
        ) : (
          <Screen title={t.ask}>
            <EmptyState title={t.notEnrolled} detail={t.notEnrolledDetail} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
