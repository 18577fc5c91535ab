import { type Batch, type LiveClass, type Scheduling, timetable } from '@online-classes/contract';
import { uniqBy, xor } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { formatStrings } from '../../core/i18n/format';
import { useSearch } from '../../core/queries';
import { Row, Stack } from '../../ui';
import { ChipsField, DayField, Field, type Form, type Named, Picker, Tick, useField } from '../../ui/form';
import { classStrings } from '../classes/strings';
import { timetableStrings } from './strings';

/** The choices that depend on the batch. Each starts on the likeliest one. */
export function SubjectAndTeacher({
  form,
  batch,
  original,
}: {
  form: Form<Scheduling>;
  batch: Batch;
  original?: LiveClass;
}) {
  const t = useStrings(timetableStrings);
  const labels = useStrings(classStrings);
  const user = useUser();
  const everyTeacher = useSearch(timetable.teachers, { query: {} });
  const [substitute, setSubstitute] = useState<Named[]>([]);
  const usual = user.role === 'admin' ? [...batch.teachers, user] : [user, ...batch.teachers];
  const teachers = uniqBy(
    [...usual, ...(original ? [{ id: original.teacherId, name: original.teacherName }] : []), ...substitute],
    ({ id }) => id,
  );
  const subjects = [...batch.course.subjects, ...(original ? [original.subject] : [])];

  // An admin has to say which of several teachers is meant.
  const presumed = user.role === 'admin' && batch.teachers.length > 1 ? '' : (teachers[0]?.id ?? '');

  const { getValues, setValue } = form.fields;
  useEffect(() => {
    const chosen = getValues('teacherId');
    if (chosen !== presumed && !teachers.some(({ id }) => id === chosen)) setValue('teacherId', presumed);
    if (!subjects.includes(getValues('subject'))) setValue('subject', subjects[0] ?? '');
  });

  function callIn(picked: Named[]) {
    setSubstitute(picked);
    setValue('teacherId', picked[0]?.id ?? '');
  }

  return (
    <>
      <ChipsField
        form={form}
        name="subject"
        label={labels.subject}
        choices={Object.fromEntries(subjects.map((subject) => [subject, subject]))}
      />
      <ChipsField
        form={form}
        name="teacherId"
        label={labels.teacher}
        choices={Object.fromEntries(teachers.map(({ id, name }) => [id, name]))}
      />
      {original && (
        <Picker
          label={t.substitute}
          hint={t.substituteHint}
          options={everyTeacher}
          chosen={substitute}
          onChange={callIn}
        />
      )}
    </>
  );
}

export function Repeating({ form }: { form: Form<Scheduling> }) {
  const t = useStrings(timetableStrings);
  const { value, change, error } = useField<Scheduling, number[]>({ form, name: 'weekdays' });
  return (
    <>
      <Field label={t.repeatsOn} error={error}>
        <Row wrap gap="none">
          {useStrings(formatStrings).weekdays.map((name, index) => (
            <Stack key={name} style={{ minWidth: 88 }}>
              <Tick
                role="checkbox"
                label={name}
                checked={value.includes(index + 1)}
                onPress={() => change(xor(value, [index + 1]))}
              />
            </Stack>
          ))}
        </Row>
      </Field>
      {value.length > 0 && <DayField form={form} name="until" label={t.until} />}
    </>
  );
}
