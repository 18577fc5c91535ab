import { accounts, batches, enrolment, fees, performance, type User } from '@online-classes/contract';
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
  const { write, refresh } = useAccount();
  const form = useForm({
    schema: accounts.correct.body,
    initial: { name, phone },
    async onSubmit(body) {
      await write(accounts.correct, { params: { id }, body });
      // The screens that lead here show the name too.
      await Promise.all([batches, enrolment, fees, performance].map(refresh));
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
