import {
  type Batch,
  ClassDetails,
  classes,
  Id,
  type LiveClass,
  MINUTE,
  toInstant,
} from '@online-classes/contract';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useGo } from '../../core/routes';
import { Button, Card, LoadedScreen, Screen } from '../../ui';
import {
  ChipsField,
  DateTimeField,
  type Draft,
  DraftKeeper,
  type Form,
  FormFailure,
  NumberField,
  TextField,
  useForm,
  useIdOf,
  WithDraft,
} from '../../ui/form';
import { BatchField } from '../batches/BatchPicker';
import { useBatch } from '../batches/queries';
import { useClass } from './queries';
import { classStrings } from './strings';

const Scheduling = ClassDetails.extend({ id: Id });
type Values = z.infer<typeof Scheduling>;

const HALF_HOUR = 30 * MINUTE;

/** The choices that depend on the batch. Each starts on the likeliest one. */
function SubjectAndTeacher({
  form,
  batch,
  original,
}: {
  form: Form<Values>;
  batch: Batch;
  original?: LiveClass;
}) {
  const t = useStrings(classStrings);
  const user = useUser();
  const teachers = uniqBy(
    user.role === 'admin' ? [...batch.teachers, user] : [user, ...batch.teachers],
    ({ id }) => id,
  );
  const subjects = [...batch.course.subjects, ...(original ? [original.subject] : [])];

  useEffect(() => {
    const { getValues, setValue } = form.fields;
    if (!teachers.some(({ id }) => id === getValues('teacherId')))
      setValue('teacherId', teachers[0]?.id ?? '');
    if (!subjects.includes(getValues('subject'))) setValue('subject', subjects[0] ?? '');
  });

  return (
    <>
      <ChipsField
        form={form}
        name="subject"
        label={t.subject}
        choices={Object.fromEntries(subjects.map((subject) => [subject, subject]))}
      />
      <ChipsField
        form={form}
        name="teacherId"
        label={t.teacher}
        choices={Object.fromEntries(teachers.map(({ id, name }) => [id, name]))}
      />
    </>
  );
}

function ScheduleForm({ original, draft }: { original?: LiveClass; draft: Draft<Values> }) {
  const t = useStrings(classStrings);
  const common = useStrings(commonStrings);
  const go = useGo();
  const { write, clock } = useAccount();
  const nextHalfHour = toInstant(Math.ceil(clock.now() / HALF_HOUR) * HALF_HOUR);
  const blank = {
    id: useIdOf(),
    batchId: '',
    teacherId: '',
    subject: '',
    title: '',
    startAt: nextHalfHour,
    durationMin: 60,
  };

  const form = useForm({
    schema: Scheduling,
    initial: draft.restored ?? original ?? blank,
    refusals: { class_in_past: 'startAt', not_a_teacher: 'teacherId' },
    async onSubmit({ id, ...body }) {
      await write(classes.save, { params: { id }, body });
      draft.forget();
      go.instead('Class', { id });
    },
  });
  const batch = useBatch(useWatch({ control: form.fields.control, name: 'batchId' })).data;

  return (
    <Screen
      title={original ? t.editTitle : t.schedule}
      width="form"
      footer={
        <>
          <FormFailure form={form} />
          <Button label={original ? common.save : t.scheduleAction} onPress={form.submit} />
        </>
      }
    >
      <DraftKeeper form={form} draft={draft} worthKeeping={({ title }) => title !== ''} />
      <Card gap="lg">
        <TextField form={form} name="title" label={t.topic} />
        <BatchField form={form} name="batchId" disabled={Boolean(original)} />
        {batch && <SubjectAndTeacher form={form} batch={batch} original={original} />}
        <DateTimeField form={form} name="startAt" label={t.starts} hint={original && t.moveHint} />
        <NumberField form={form} name="durationMin" label={t.duration} inputMode="numeric" />
      </Card>
    </Screen>
  );
}

export const NewClassScreen = () => (
  <WithDraft<Values> name="class">{(draft) => <ScheduleForm draft={draft} />}</WithDraft>
);

export const EditClassScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(classStrings).editTitle} reading={useClass(id)}>
    {(original) => (
      <WithDraft<Values> name={`class/${id}`}>
        {(draft) => <ScheduleForm original={original} draft={draft} />}
      </WithDraft>
    )}
  </LoadedScreen>
);
