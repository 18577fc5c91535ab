import { zodResolver } from '@hookform/resolvers/zod';
import { type ErrorCode, Refusal } from '@online-classes/contract';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm as useHookForm,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as newId } from 'uuid';
import type * as z from 'zod';
import { useErrorText } from '../../core/i18n/errors';
import { useValidationText } from '../../core/i18n/validation';

interface Options<Values extends FieldValues, Parsed> {
  /** The contract's own schema, so that form and server hold the same rules. */
  schema: z.ZodType<Parsed, Values>;
  initial: NoInfer<Values>;
  onSubmit: (values: Parsed) => Promise<unknown>;
  onInvalid?: (errors: FieldErrors<Values>) => void;
  /** Turn it off in a long form, where a stray Enter should not send everything. */
  submitsOnEnter?: boolean;
  /** The field beside which each of the server's refusals belongs. */
  refusals?: Partial<Record<ErrorCode, NoInfer<Path<Values>>>>;
}

export interface Form<Values extends FieldValues> {
  fields: UseFormReturn<Values, unknown, unknown>;
  submit: () => Promise<void>;
  submitsOnEnter: boolean;
  /** Why the last try failed, when no one field is to blame. */
  failure: string | undefined;
}

export function useForm<Values extends FieldValues, Parsed>({
  schema,
  initial,
  onSubmit,
  onInvalid,
  submitsOnEnter = true,
  refusals,
}: Options<Values, Parsed>): Form<Values> {
  const errorText = useErrorText();
  const { ofIssue } = useValidationText();
  const [failure, setFailure] = useState<string>();
  const submitting = useRef<Promise<unknown>>(undefined);
  const fields = useHookForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema, { error: ofIssue }),
    defaultValues: initial as DefaultValues<Values>,
  });

  async function send(values: Parsed) {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof Refusal && refusals?.[error.code];
      if (field) fields.setError(field, { message: errorText(error) });
      else setFailure(errorText(error));
    }
  }

  async function submit() {
    setFailure(undefined);
    submitting.current ??= fields
      .handleSubmit(send, onInvalid)()
      .finally(() => (submitting.current = undefined));
    await submitting.current;
  }

  return { fields, submit, submitsOnEnter, failure };
}

/** The id that a form saves under. A new one lasts as long as the form, so a repeated save makes no second row. */
export function useIdOf(existing?: { id: string }) {
  const [fresh] = useState(() => newId());
  return existing?.id ?? fresh;
}
