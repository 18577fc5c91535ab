import type { ReactNode } from 'react';
import { type FieldError, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useValidationText } from '../../core/i18n/validation';
import { Stack } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { Form } from './useForm';

export interface FieldProps<Values extends FieldValues, Value> {
  form: Form<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
  disabled?: boolean;
}

/** One value of a form, with its error in words. */
export function useField<Values extends FieldValues, Value>({
  form,
  name,
}: Pick<FieldProps<Values, Value>, 'form' | 'name'>) {
  const { field, fieldState } = useController({ control: form.fields.control, name });
  const { ofMessage } = useValidationText();
  // A list reports its items' errors in a list of their own.
  const message = [fieldState.error].flat().find((error?: FieldError) => error?.message)?.message;
  return {
    value: field.value as Value,
    change: field.onChange as (value: Value) => void,
    focusRef: field.ref,
    error: message && ofMessage(message),
  };
}

export const Field = ({
  label,
  hint,
  error,
  children,
}: {
  label?: string;
  hint?: string;
  error?: string;
  children?: ReactNode;
}) => (
  <Stack gap="xs">
    {label ? <Text variant="label">{label}</Text> : null}
    {children}
    {error ? (
      <Text role="alert" variant="label" tone="danger">
        {error}
      </Text>
    ) : null}
    {hint && !error ? <Text variant="caption">{hint}</Text> : null}
  </Stack>
);

export const FormFailure = ({ form: { failure } }: { form: { failure: string | undefined } }) =>
  failure ? (
    <Stack style={{ width: '100%' }}>
      <Notice tone="danger" text={failure} />
    </Stack>
  ) : null;
