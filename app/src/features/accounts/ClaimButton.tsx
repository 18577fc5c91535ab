import { accounts } from '@online-classes/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useAccount, useDevice } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Button } from '../../ui';
import { CodeField, FormDialog, useForm } from '../../ui/form';
import { accountStrings } from './strings';

function ClaimDialog({ onClose }: { onClose: () => void }) {
  const t = useStrings(accountStrings);
  const { call } = useAccount();
  const { sessions } = useDevice();
  const form = useForm({
    schema: accounts.claim.body,
    initial: { code: '' },
    refusals: { unknown_claim_code: 'code', too_many_guesses: 'code' },
    onSubmit: (body) => sessions.become(call(accounts.claim, { body })),
  });
  return (
    <FormDialog title={t.haveCode} action={t.useCode} form={form} onClose={onClose}>
      <CodeField form={form} name="code" label={t.oneTimeCode} hint={t.oneTimeCodeHint} autoFocus />
    </FormDialog>
  );
}

export function ClaimButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={KeyRound}
        label={useStrings(accountStrings).haveCode}
        onPress={() => setOpen(true)}
      />
      {open && <ClaimDialog onClose={() => setOpen(false)} />}
    </>
  );
}
