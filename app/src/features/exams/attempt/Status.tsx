import { MINUTE } from '@online-classes/contract';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TimerIcon from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { useFromClock } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { timerText } from '../../../core/i18n/calendar';
import { Badge, radius, Row, space, Text, useColors } from '../../../ui';
import { attemptStrings } from './strings';

/** Several times a second, so that no second is skipped. */
export const TICK_MS = 250;

export const Timer = memo(function Timer({ deadlineAt }: { deadlineAt: string }) {
  const t = useStrings(attemptStrings);
  const deadline = Date.parse(deadlineAt);
  const left = useFromClock(TICK_MS, (now) => timerText(deadline - now));
  const tone = useFromClock(TICK_MS, (now) => (deadline - now <= MINUTE ? 'danger' : 'accent'));
  const { ink, wash } = useColors().tones[tone];
  return (
    <Row
      gap="xs"
      padding="sm"
      style={{ paddingHorizontal: space.md, borderRadius: radius.pill, backgroundColor: wash }}
    >
      <TimerIcon size={18} color={ink} />
      <Text
        role="timer"
        aria-label={`${t.timeLeft} ${left}`}
        variant="strong"
        tone={tone}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {left}
      </Text>
    </Row>
  );
});

export const SaveStatus = memo(function SaveStatus({ unconfirmed }: { unconfirmed: number }) {
  const t = useStrings(attemptStrings);
  return unconfirmed > 0 ? (
    <Badge tone="warning" icon={CloudUpload} label={t.unconfirmed(unconfirmed)} />
  ) : (
    <Badge tone="success" icon={CloudCheck} label={t.allSaved} />
  );
});
