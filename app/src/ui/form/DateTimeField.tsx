import { toInstant } from '@online-classes/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCapabilities } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { inIst } from '../../core/i18n/calendar';
import { useFormat } from '../../core/i18n/format';
import { Row, Stack } from '../Layout';
import { Field, type FieldProps, useField } from './Field';

/** A moment, picked in India's time whatever zone the device is in. */
export function DateTimeField<Values extends FieldValues>({
  label,
  hint,
  disabled,
  ...field
}: FieldProps<Values, string>) {
  const t = useStrings(commonStrings);
  const format = useFormat();
  const { DateTimeInput } = useCapabilities();
  const { value, change, error } = useField<Values, string>(field);
  const [incomplete, setIncomplete] = useState({ date: '', time: '' });
  const parts = value
    ? { date: inIst(value).toFormat('yyyy-MM-dd'), time: inIst(value).toFormat('HH:mm') }
    : incomplete;

  function pick(next: typeof parts) {
    const moment = inIst(`${next.date}T${next.time}`);
    setIncomplete(next);
    change(moment.isValid ? toInstant(moment.toMillis()) : '');
  }

  return (
    <Field
      label={label}
      error={error}
      hint={value && [t.inIst(format.when(value)), hint].filter(Boolean).join('. ')}
    >
      <Row gap="sm">
        <Stack style={{ flex: 6 }}>
          <DateTimeInput
            mode="date"
            label={t.dateOf(label)}
            value={parts.date}
            text={value && format.day(value)}
            disabled={disabled}
            onChange={(date) => pick({ ...parts, date })}
          />
        </Stack>
        <Stack style={{ flex: 5 }}>
          <DateTimeInput
            mode="time"
            label={t.timeOf(label)}
            value={parts.time}
            text={value && format.time(value)}
            disabled={disabled}
            onChange={(time) => pick({ ...parts, time })}
          />
        </Stack>
      </Row>
    </Field>
  );
}
