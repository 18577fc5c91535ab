import { isStaff, type LiveClass } from '@online-classes/contract';
import Radio from 'lucide-react-native/icons/radio';
import Video from 'lucide-react-native/icons/video';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useGo } from '../../core/routes';
import { Button } from '../../ui';
import { classStrings } from './strings';

/** The way into a class: joining one that is live, or for staff, getting ready to start one that is scheduled. */
export function EnterButton({ liveClass: { id, status } }: { liveClass: LiveClass }) {
  const t = useStrings(classStrings);
  const go = useGo();
  const user = useUser();
  const enter = () => go.to('LiveRoom', { id });

  if (status === 'live') return <Button icon={Video} label={t.join} onPress={enter} />;
  return (
    status === 'scheduled' && isStaff(user) && <Button icon={Radio} label={t.startLive} onPress={enter} />
  );
}
