import {
  type Assignment,
  AssignmentDetails,
  assignments,
  DAY,
  FileFacts,
  Id,
  MAX_ASSIGNMENT_FILES,
  toInstant,
} from '@online-classes/contract';
import * as z from 'zod';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { inIst } from '../../core/i18n/calendar';
import { useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, Card, LoadedScreen, Row, Screen, Section, useFeedback } from '../../ui';
import {
  DateTimeField,
  type Draft,
  DraftKeeper,
  type Form,
  FormFailure,
  NumberField,
  TextField,
  useField,
  useForm,
  useIdOf,
  WithDraft,
} from '../../ui/form';
import { BatchField } from '../batches/BatchPicker';
import { AddFiles } from '../files/AddFiles';
import { fileStrings } from '../files/strings';
import { Removable, Thumbnail } from '../files/Thumbnails';
import { UploadRows } from '../files/UploadRows';
import { type Uploads, useUploads } from '../files/useUploads';
import { assignmentStrings } from './strings';

const Building = AssignmentDetails.extend({ id: Id, files: z.array(FileFacts) });
type Values = z.infer<typeof Building>;

const nineInTwoEvenings = (now: number) =>
  toInstant(
    inIst(toInstant(now + 2 * DAY))
      .startOf('day')
      .plus({ hours: 21 })
      .toMillis(),
  );

function AttachmentsField({ form, uploads }: { form: Form<Values>; uploads: Uploads }) {
  const { attachments } = useStrings(fileStrings);
  const { value: files, change } = useField<Values, FileFacts[]>({ form, name: 'files' });
  return (
    <Section title={attachments}>
      <Card>
        {files.length > 0 && (
          <Row wrap gap="sm">
            {files.map((file) => (
              <Removable
                key={file.id}
                name={file.name}
                onRemove={() => change(files.filter(({ id }) => id !== file.id))}
              >
                <Thumbnail file={file} />
              </Removable>
            ))}
          </Row>
        )}
        <UploadRows uploads={uploads} />
        <AddFiles
          purpose={uploads.purpose}
          takesPaste
          room={MAX_ASSIGNMENT_FILES - files.length - uploads.unfinished.length}
          onPicked={(picked) =>
            uploads.add(picked, (file) => change([...form.fields.getValues('files'), file]))
          }
        />
      </Card>
    </Section>
  );
}

function Builder({ original, draft }: { original?: Assignment; draft: Draft<Values> }) {
  const t = useStrings(assignmentStrings);
  const { save } = useStrings(commonStrings);
  const { stillUploading } = useStrings(fileStrings);
  const go = useGo();
  const { write, clock } = useAccount();
  const { toast } = useFeedback();
  const uploads = useUploads('assignment');
  const blank = {
    id: useIdOf(),
    batchId: '',
    title: '',
    brief: '',
    dueAt: nineInTwoEvenings(clock.now()),
    maxMarks: 20,
    files: [],
  };

  const form = useForm({
    schema: Building,
    initial: draft.restored ?? (original ? Building.parse(original) : blank),
    submitsOnEnter: false,
    refusals: { marks_above_maximum: 'maxMarks' },
    async onSubmit({ id, files, ...details }) {
      await write(assignments.save, {
        params: { id },
        body: { ...details, fileIds: files.map((file) => file.id) },
      });
      draft.forget();
      go.instead('Assignment', { id });
    },
  });

  const footer = (
    <>
      <FormFailure form={form} />
      <Button
        label={original ? save : t.publish}
        onPress={() => (uploads.unfinished.length > 0 ? toast(stillUploading) : form.submit())}
      />
    </>
  );

  return (
    <Screen title={t.builder} width="form" footer={footer}>
      <DraftKeeper
        form={form}
        draft={draft}
        worthKeeping={({ title, brief, files }) => title + brief !== '' || files.length > 0}
      />
      <Card gap="lg">
        <TextField form={form} name="title" label={t.assignmentTitle} />
        <BatchField form={form} name="batchId" disabled={Boolean(original)} />
        <TextField form={form} name="brief" label={t.brief} multiline />
        <DateTimeField form={form} name="dueAt" label={t.dueAt} />
        <NumberField form={form} name="maxMarks" label={t.maxMarks} inputMode="numeric" />
      </Card>
      <AttachmentsField form={form} uploads={uploads} />
    </Screen>
  );
}

export const NewAssignmentScreen = () => (
  <WithDraft<Values> name="assignment">{(draft) => <Builder draft={draft} />}</WithDraft>
);

export const EditAssignmentScreen = ({ id }: { id: string }) => (
  <LoadedScreen
    title={useStrings(assignmentStrings).builder}
    reading={useRead(assignments.get, { params: { id } })}
  >
    {(original) => (
      <WithDraft<Values> name={`assignment/${id}`}>
        {(draft) => <Builder original={original} draft={draft} />}
      </WithDraft>
    )}
  </LoadedScreen>
);
