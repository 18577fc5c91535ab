import { type Attendance, type LiveClass, MINUTE, plus } from '@online-classes/contract';
import Radio from 'lucide-react-native/icons/radio';
import { useNow } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Badge } from '../../ui';
import { classStrings } from './strings';

export function AttendanceBadge({ attendance: { present } }: { attendance: Attendance }) {
  const t = useStrings(classStrings);
  return <Badge tone={present ? 'success' : 'warning'} label={present ? t.present : t.absent} />;
}

/** Nothing for a class that is simply still to come. */
export function useClassBadge() {
  const { statuses } = useStrings(classStrings);
  const now = useNow(MINUTE);
  return ({ status, startAt, durationMin, attendance }: LiveClass) => {
    if (attendance) return <AttendanceBadge attendance={attendance} />;
    if (status === 'live') return <Badge tone="brand" icon={Radio} label={statuses.live} />;
    if (status !== 'scheduled')
      return <Badge tone={status === 'cancelled' ? 'danger' : 'neutral'} label={statuses[status]} />;
    return plus(startAt, durationMin * MINUTE) <= now && <Badge label={statuses.notHeld} />;
  };
}
