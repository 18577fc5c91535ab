import { accounts, type User } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFeedback } from '../../ui';
import { ChipsField, FormDialog, TextField, useForm } from '../../ui/form';
import { accountStrings } from './strings';

export function GrantRoleDialog({ onClose }: { onClose: () => void }) {
  const t = useStrings(accountStrings);
  const { write } = useAccount();
  const { toast } = useFeedback();
  const form = useForm({
    schema: accounts.grantRole.body,
    initial: { email: '', role: 'teacher' },
    async onSubmit(body) {
      const { outcome } = await write(accounts.grantRole, { body });
      toast(t.granted[outcome]);
      onClose();
    },
  });
  return (
    <FormDialog title={t.grantRole} action={t.grant} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="email"
        label={t.email}
        hint={t.grantHint}
        inputMode="email"
        autoCapitalize="none"
        autoFocus
      />
      <ChipsField
        form={form}
        name="role"
        label={t.role}
        choices={{ teacher: t.roles.teacher, admin: t.roles.admin }}
      />
    </FormDialog>
  );
}

export function ChangeRoleDialog({ person, onClose }: { person: User; onClose: () => void }) {
  const t = useStrings(accountStrings);
  const { write } = useAccount();
  const form = useForm({
    schema: accounts.setRole.body,
    initial: { role: person.role ?? 'teacher' },
    onSubmit: (body) => write(accounts.setRole, { params: { id: person.id }, body }).then(onClose),
  });
  return (
    <FormDialog title={t.changeRoleOf(person.name)} form={form} onClose={onClose}>
      <ChipsField form={form} name="role" label={t.role} hint={t.changeRoleHint} choices={t.roles} />
    </FormDialog>
  );
}
