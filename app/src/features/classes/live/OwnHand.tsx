import { classes, HandQuestion } from '@online-classes/contract';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import Hand from 'lucide-react-native/icons/hand';
import { useEffect } from 'react';
import { v4 as newId } from 'uuid';
import type { Feed } from '../../../capabilities';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Card, Text } from '../../../ui';
import { FormFailure, TextField, useForm } from '../../../ui/form';
import { useHands } from '../queries';
import { Picture } from './Picture';
import type { RoomVisit } from './roomVisit';
import { liveStrings } from './strings';

interface Props {
  classId: string;
  announce: RoomVisit['announceHand'];
}

function RaiseHand({ classId, announce }: Props) {
  const t = useStrings(liveStrings);
  const { write } = useAccount();
  const form = useForm({
    schema: HandQuestion,
    initial: { question: '' },
    async onSubmit({ question }) {
      await write(classes.raiseHand, { params: { id: classId }, body: { id: newId(), question } });
      announce(true);
    },
  });
  return (
    <Card>
      <TextField form={form} name="question" label={t.question} />
      <FormFailure form={form} />
      <Button icon={Hand} label={t.raiseHand} onPress={form.submit} />
    </Card>
  );
}

/** Or the microphone would be on when the student came back. A lost connection keeps the turn. */
function useTurnEndsOnLeaving(handId: string | undefined) {
  const { write } = useAccount();
  const navigation = useNavigation();
  useEffect(() => {
    if (!handId) return;
    const endTurn = () => void write(classes.lowerHand, { params: { id: handId } }).catch(noop);
    return navigation.addListener('beforeRemove', endTurn);
  }, [handId, navigation, write]);
}

export function OwnHand({ classId, camera, announce }: Props & { camera?: Feed }) {
  const t = useStrings(liveStrings);
  const { write } = useAccount();
  const hand = useHands(classId).data?.[0];
  useTurnEndsOnLeaving(hand?.state === 'accepted' ? hand.id : undefined);
  if (!hand) return <RaiseHand classId={classId} announce={announce} />;

  const lower = () => write(classes.lowerHand, { params: { id: hand.id } }).then(() => announce(false));
  return (
    <Card>
      {hand.state === 'raised' && (
        <Text role="status" variant="strong">
          {t.handRaised}
        </Text>
      )}
      {hand.question ? <Text muted>{hand.question}</Text> : null}
      {camera && (
        <>
          <Picture shot={{ feed: camera, label: t.ownCamera, mirrored: true }} />
          <Text variant="caption">{t.cameraIsPrivate}</Text>
        </>
      )}
      <Button kind="secondary" icon={Hand} label={t.lowerHand} onPress={lower} />
    </Card>
  );
}
