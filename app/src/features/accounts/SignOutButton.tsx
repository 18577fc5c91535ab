import LogOut from 'lucide-react-native/icons/log-out';
import { useAccount, useDevice } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Button, useFeedback } from '../../ui';
import { accountStrings } from './strings';

export function SignOutButton() {
  const t = useStrings(accountStrings);
  const { sessions } = useDevice();
  const { outbox, session } = useAccount();
  const { confirm } = useFeedback();

  async function signOut() {
    const unsent = outbox.entries.getState().length;
    if (unsent === 0 || (await confirm({ ...t.unsentQuestion(unsent), destructive: true })))
      sessions.signOut(session);
  }

  return <Button kind="quiet" icon={LogOut} label={t.signOut} onPress={signOut} />;
}
