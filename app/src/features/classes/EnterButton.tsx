import { classes, isStaff, type LiveClass, MINUTE } from '@online-classes/contract';
import Radio from 'lucide-react-native/icons/radio';
import Video from 'lucide-react-native/icons/video';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Button, useFeedback } from '../../ui';
import { classStrings } from './strings';

const ON_TIME_WITHIN_MS = 30 * MINUTE;

/** The way into a class: joining one that is live, or for staff, starting one that is scheduled. */
export function EnterButton({ liveClass: { id, status, startAt } }: { liveClass: LiveClass }) {
  const t = useStrings(classStrings);
  const format = useFormat();
  const go = useGo();
  const user = useUser();
  const { write, clock } = useAccount();
  const { confirm } = useFeedback();

  async function start() {
    const onTime = Math.abs(Date.parse(startAt) - clock.now()) <= ON_TIME_WITHIN_MS;
    if (!onTime && !(await confirm(t.startEarlyQuestion(format.when(startAt))))) return;
    await write(classes.start, { params: { id } });
    go.to('LiveRoom', { id });
  }

  if (status === 'live')
    return <Button icon={Video} label={t.join} onPress={() => go.to('LiveRoom', { id })} />;
  return (
    status === 'scheduled' && isStaff(user) && <Button icon={Radio} label={t.startLive} onPress={start} />
  );
}
