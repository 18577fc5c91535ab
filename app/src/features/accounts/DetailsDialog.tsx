import { accounts, type User } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { FormDialog, ParsedField, TextField, useForm } from '../../ui/form';
import { accessStrings } from './accessStrings';
import { accountStrings } from './strings';

export function DetailsDialog({
  person: { id, name, phone },
  onClose,
}: {
  person: User;
  onClose: () => void;
}) {
  const t = useStrings(accountStrings);
  const { write } = useAccount();
  const form = useForm({
    schema: accounts.correct.body,
    initial: { name, phone },
    async onSubmit(body) {
      await write(accounts.correct, { params: { id }, body });
      onClose();
    },
  });
  return (
    <FormDialog title={useStrings(accessStrings).correct} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t.name} autoComplete="off" autoCapitalize="words" />
      <ParsedField
        form={form}
        name="phone"
        label={t.phone}
        autoComplete="off"
        inputMode="tel"
        fromText={(text) => text.trim() || null}
        toText={(number) => number ?? ''}
      />
    </FormDialog>
  );
}
