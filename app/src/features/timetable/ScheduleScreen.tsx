import {
  type Clash,
  classes,
  DAY,
  dayInIndia,
  type LiveClass,
  MINUTE,
  plus,
  Scheduling,
  timetable,
  toInstant,
} from '@online-classes/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Button, Card, LoadedScreen, Notice, Screen, Stack } from '../../ui';
import {
  CheckField,
  DateTimeField,
  type Draft,
  DraftKeeper,
  FormFailure,
  NumberField,
  TextField,
  useForm,
  useIdOf,
  WithDraft,
} from '../../ui/form';
import { BatchField } from '../batches/BatchPicker';
import { useBatch } from '../batches/queries';
import { useClass } from '../classes/queries';
import { classStrings } from '../classes/strings';
import { Repeating, SubjectAndTeacher } from './ScheduleFields';
import { timetableStrings } from './strings';

const HALF_HOUR = 30 * MINUTE;
const A_TERM = 90 * DAY;
const CLASHES_NAMED = 3;

function ScheduleForm({ original, draft }: { original?: LiveClass; draft: Draft<Scheduling> }) {
  const t = { ...useStrings(timetableStrings), ...useStrings(classStrings) };
  const common = useStrings(commonStrings);
  const format = useFormat();
  const go = useGo();
  const { write, refresh, clock } = useAccount();
  const [clashes, setClashes] = useState<Clash[]>([]);
  const startAt = toInstant(Math.ceil(clock.now() / HALF_HOUR) * HALF_HOUR);
  const blank = {
    id: useIdOf(),
    batchId: '',
    teacherId: '',
    subject: '',
    title: '',
    startAt,
    durationMin: 60,
  };
  const once = {
    weekdays: [],
    until: dayInIndia(plus(startAt, A_TERM)),
    andFollowing: false,
    despiteClashes: false,
  };

  const form = useForm({
    schema: Scheduling,
    initial: draft.restored ?? { ...(original ?? blank), ...once },
    refusals: { class_in_past: 'startAt', not_a_teacher: 'teacherId', no_such_days: 'until' },
    submitsOnEnter: false,
    async onSubmit(body) {
      const outcome = await write(timetable.schedule, { body });
      if (!outcome.firstClassId) return setClashes(outcome.clashes);
      await refresh(classes);
      draft.forget();
      go.instead('Class', { id: outcome.firstClassId });
    },
  });
  const batch = useBatch(useWatch({ control: form.fields.control, name: 'batchId' })).data;

  function save(despiteClashes: boolean) {
    form.fields.setValue('despiteClashes', despiteClashes);
    return form.submit();
  }

  const named = clashes
    .slice(0, CLASHES_NAMED)
    .map((clash) => t.clash[clash.of](clash.title, format.when(clash.startAt)));
  const footer = (
    <>
      <FormFailure form={form} />
      {clashes.length > 0 && (
        <Stack style={{ width: '100%' }}>
          <Notice
            tone="warning"
            text={[t.clashes, ...named].join('\n') + (clashes.length > CLASHES_NAMED ? ' …' : '')}
          >
            <Button kind="plain" label={t.saveAnyway} onPress={() => save(true)} />
          </Notice>
        </Stack>
      )}
      <Button label={original ? common.save : t.scheduleAction} onPress={() => save(false)} />
    </>
  );

  return (
    <Screen title={original ? t.editTitle : t.schedule} width="form" footer={footer}>
      <DraftKeeper form={form} draft={draft} worthKeeping={({ title }) => title !== ''} />
      <Card gap="lg">
        <TextField form={form} name="title" label={t.topic} />
        <BatchField form={form} name="batchId" disabled={Boolean(original)} />
        {batch && <SubjectAndTeacher form={form} batch={batch} original={original} />}
        <DateTimeField form={form} name="startAt" label={t.starts} hint={original && t.moveHint} />
        <NumberField form={form} name="durationMin" label={t.duration} inputMode="numeric" />
        {!original && <Repeating form={form} />}
        {original?.repeats && <CheckField form={form} name="andFollowing" label={t.andFollowing} />}
      </Card>
    </Screen>
  );
}

export const NewClassScreen = () => (
  <WithDraft<Scheduling> name="class">{(draft) => <ScheduleForm draft={draft} />}</WithDraft>
);

export const EditClassScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(classStrings).editTitle} reading={useClass(id)}>
    {(original) => (
      <WithDraft<Scheduling> name={`class/${id}`}>
        {(draft) => <ScheduleForm original={original} draft={draft} />}
      </WithDraft>
    )}
  </LoadedScreen>
);
