import { type Attendance, type LiveClass, MINUTE, plus } from '@online-classes/contract';
import Radio from 'lucide-react-native/icons/radio';
import { useNow } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Badge, Row } from '../../ui';
import { classStrings } from './strings';

const RECORDING_TONES = {
  recorded: 'accent',
  preparing: 'neutral',
  failed: 'warning',
  ended: 'neutral',
} as const;

export function AttendanceBadge({ attendance: { present } }: { attendance: Attendance }) {
  const t = useStrings(classStrings);
  return <Badge tone={present ? 'success' : 'warning'} label={present ? t.present : t.absent} />;
}

/** Nothing for a class that is simply still to come. */
export function useClassBadge() {
  const { statuses } = useStrings(classStrings);
  const now = useNow(MINUTE);
  return ({ status, startAt, durationMin, attendance, recording, notHeld }: LiveClass) => {
    if (notHeld) return <Badge label={statuses.notHeld} />;
    if (status === 'ended' || status === 'recorded') {
      const state = recording ?? status;
      return (
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          {(state !== 'ended' || !attendance) && (
            <Badge tone={RECORDING_TONES[state]} label={statuses[state]} />
          )}
          {attendance && <AttendanceBadge attendance={attendance} />}
        </Row>
      );
    }
    if (status === 'live') return <Badge tone="brand" icon={Radio} label={statuses.live} />;
    if (status === 'cancelled') return <Badge tone="danger" label={statuses.cancelled} />;
    return plus(startAt, durationMin * MINUTE) <= now && <Badge label={statuses.notHeld} />;
  };
}
