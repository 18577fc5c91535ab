import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { FormFailure } from './Field';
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
  const [asking, setAsking] = useState(false);
  const leave = () => (isDirty ? setAsking(true) : onClose());

  const actions = asking ? (
    <>
      <Text role="alert" variant="strong" style={{ width: '100%' }}>
        {t.discardChanges}
      </Text>
      <Button kind="quiet" label={t.keepEditing} onPress={() => setAsking(false)} />
      <Button kind="danger" label={t.discard} onPress={onClose} />
    </>
  ) : (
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
