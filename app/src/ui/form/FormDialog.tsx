import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { FormFailure } from './Field';
import { useDiscardQuestion } from './useDiscardQuestion';
import type { Form } from './useForm';

interface Props<Values extends FieldValues> {
  title: string;
  form: Form<Values>;
  action?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form. Closing it asks first if anything was typed. */
export function FormDialog<Values extends FieldValues>({
  title,
  form,
  action,
  onClose,
  children,
}: Props<Values>) {
  const t = useStrings(commonStrings);
  const { isDirty, isSubmitting } = useFormState({ control: form.fields.control });
  const { leave, question } = useDiscardQuestion(isDirty, onClose);

  const actions = question ?? (
    <>
      <FormFailure form={form} />
      <Button kind="quiet" label={t.cancel} onPress={leave} />
      <Button label={action ?? t.save} busy={isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Dialog title={title} onClose={leave} actions={actions}>
      {children}
    </Dialog>
  );
}
