import type { FieldValues } from 'react-hook-form';
import { Chips } from '../Chips';
import { Tick } from '../Tick';
import { Field, type FieldProps, useField } from './Field';

export function CheckField<Values extends FieldValues>({ form, name, ...tick }: FieldProps<Values, boolean>) {
  const { value, change } = useField<Values, boolean>({ form, name });
  return <Tick role="checkbox" checked={value} onPress={() => change(!value)} {...tick} />;
}

export function ChipsField<Values extends FieldValues>({
  label,
  hint,
  choices,
  ...field
}: FieldProps<Values, string> & { choices: Record<string, string> }) {
  const { value, change, error } = useField<Values, string>(field);
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} choices={choices} value={value} onChange={change} />
    </Field>
  );
}
