import { isStaff } from '@online-classes/contract';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { useUser } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Notice } from '../../../ui';
import type { VisitState } from './roomVisit';
import { liveStrings } from './strings';

function WhoIsSpeaking({ state: { speaker, granted, media } }: { state: VisitState }) {
  const t = useStrings(liveStrings);
  if (media.own.microphone) return <Notice tone="success" icon={Mic} text={t.microphoneOn} />;
  if (granted.length > 0) return <Notice icon={MicOff} text={t.yourTurnMuted} />;
  return speaker && <Notice icon={Mic} text={t.speaking(speaker.name)} />;
}

export function Notices({ state }: { state: VisitState }) {
  const t = useStrings(liveStrings);
  const user = useUser();
  const { phase, isHost, allowed, media, qualityLimit } = state;
  if (isHost) {
    return (
      <>
        {(['microphone', 'camera'] as const).map(
          (part) => allowed[part] === false && <Notice key={part} tone="warning" text={t.hostLacks[part]} />,
        )}
        {phase === 'in' && allowed.microphone !== false && !media.own.microphone && (
          <Notice icon={MicOff} text={t.hostMuted} />
        )}
      </>
    );
  }
  return (
    <>
      <WhoIsSpeaking state={state} />
      {phase === 'in' && media.quality !== 'high' && media.quality !== qualityLimit && (
        <Notice icon={SignalMedium} text={t.weakConnection[media.quality]} />
      )}
      {allowed.microphone === false && !isStaff(user) && (
        <Notice tone="warning" icon={MicOff} text={t.cannotSpeak} />
      )}
    </>
  );
}
