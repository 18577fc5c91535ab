import { isStaff, type LiveClass } from '@online-classes/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useUser } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Notice, Stack } from '../../../ui';
import { RecordingPlayer } from './RecordingPlayer';
import { RecordingTools } from './RecordingTools';
import { recordingStrings } from './strings';

/** The recording of a class that is over, or what has become of it. */
export function Recording({ liveClass }: { liveClass: LiveClass }) {
  const t = useStrings(recordingStrings);
  const staff = isStaff(useUser());
  const { status, recording } = liveClass;
  return (
    <Stack>
      {status === 'recorded' && <RecordingPlayer liveClass={liveClass} />}
      {recording === 'preparing' && <Notice icon={Hourglass} text={t.preparing} />}
      {recording === 'failed' && <Notice tone="warning" text={staff ? t.failedForStaff : t.failed} />}
      {status === 'ended' && !recording && <Notice tone="neutral" text={t.none} />}
      {staff && recording !== 'preparing' && <RecordingTools liveClass={liveClass} />}
    </Stack>
  );
}
