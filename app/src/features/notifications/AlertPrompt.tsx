import BellRing from 'lucide-react-native/icons/bell-ring';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useStored } from '../../core/store';
import { Button, Notice } from '../../ui';
import { useAlertPermission } from './queries';
import { notificationStrings } from './strings';

const ANSWERED_KEY = 'alertPromptAnswered';

/** Gives the reason before the device asks, and asks once. After that the choice is in Profile. */
export function AlertPrompt() {
  const t = useStrings(notificationStrings);
  const { store } = useAccount();
  const { permission, ask } = useAlertPermission();
  const answered = useStored(store, ANSWERED_KEY) === permission;
  if (answered || (permission !== 'askable' && permission !== 'inexact')) return null;

  const close = () => store.set(ANSWERED_KEY, permission);
  return (
    <Notice tone="brand" icon={BellRing} text={t.permissions[permission]}>
      <Button kind="plain" label={t.notNow} onPress={close} />
      <Button kind="raised" label={t.allow} onPress={() => ask().then(close)} />
    </Notice>
  );
}
