import { parseNumber } from '@online-classes/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type FieldProps, useField } from './Field';
import { Input, type InputProps } from '../Input';

type Props<Values extends FieldValues, Value> = FieldProps<Values, Value> &
  Pick<
    InputProps,
    | 'multiline'
    | 'inputMode'
    | 'autoCapitalize'
    | 'autoComplete'
    | 'autoCorrect'
    | 'autoFocus'
    | 'placeholder'
    | 'style'
  > & {
    /** For a field whose place already says what it is. The label is still read out. */
    hideLabel?: boolean;
  };

/** Typed text that stands for some other value. What was typed stays as it is, even while it means nothing yet. */
export function ParsedField<Values extends FieldValues, Value>({
  form,
  name,
  label,
  hideLabel,
  hint,
  disabled,
  toText,
  fromText,
  ...input
}: Props<Values, Value> & { toText: (value: Value) => string; fromText: (text: string) => Value }) {
  const { value, change, focusRef, error } = useField<Values, Value>({ form, name });
  const [typed, setTyped] = useState('');
  const text = toText(fromText(typed)) === toText(value) ? typed : toText(value);
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Input
        ref={focusRef}
        aria-label={label}
        value={text}
        invalid={Boolean(error)}
        readOnly={disabled}
        onChangeText={(next) => {
          setTyped(next);
          change(fromText(next));
        }}
        onSubmitEditing={form.submitsOnEnter && !input.multiline ? () => void form.submit() : undefined}
        {...input}
      />
    </Field>
  );
}

export const TextField = <Values extends FieldValues>(props: Props<Values, string>) => (
  <ParsedField<Values, string> toText={String} fromText={String} {...props} />
);

export const CodeField = <Values extends FieldValues>(props: Props<Values, string>) => (
  <TextField autoCapitalize="characters" autoCorrect={false} {...props} />
);

export const NumberField = <Values extends FieldValues>({
  ignoreSign,
  ...props
}: Props<Values, number> & {
  /** For a penalty, which people write as 1 or as −1. */
  ignoreSign?: boolean;
}) => (
  <ParsedField<Values, number>
    inputMode="decimal"
    toText={(value) => (Number.isFinite(value) ? String(value) : '')}
    fromText={(text) => parseNumber(ignoreSign ? text.replace(/^\s*[-−]/, '') : text) ?? NaN}
    {...props}
  />
);
