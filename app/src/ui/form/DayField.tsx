import type { FieldValues } from 'react-hook-form';
import { useCapabilities } from '../../core/context';
import { useFormat } from '../../core/i18n/format';
import { Field, type FieldProps, useField } from './Field';

interface Props {
  label: string;
  value: string;
  error?: string;
  onChange: (day: string) => void;
}

export function DayInput({ error, ...input }: Props) {
  const { DateTimeInput } = useCapabilities();
  const format = useFormat();
  const text = input.value && format.date(input.value);
  return (
    <Field label={input.label} error={error} hint={text}>
      <DateTimeInput mode="date" text={text} {...input} />
    </Field>
  );
}

export function DayField<Values extends FieldValues>({ label, ...field }: FieldProps<Values, string>) {
  const { value, change, error } = useField<Values, string>(field);
  return <DayInput label={label} value={value} error={error} onChange={change} />;
}
