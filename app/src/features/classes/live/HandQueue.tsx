import { classes, type RaisedHand } from '@online-classes/contract';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import type { Feed } from '../../../capabilities';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Badge, Button, Card, EmptyLine, IconButton, Paged, Row, Section, Stack, Text } from '../../../ui';
import { useHands } from '../queries';
import { Picture } from './Picture';
import { liveStrings } from './strings';

function Hand({ hand: { id, studentName, question, state }, camera }: { hand: RaisedHand; camera?: Feed }) {
  const t = useStrings(liveStrings);
  const { write } = useAccount();
  const lower = () => write(classes.lowerHand, { params: { id } });
  return (
    <Card gap="sm">
      <Row gap="xs">
        <Stack grow gap="xs" style={{ alignItems: 'flex-start' }}>
          <Text variant="strong">{studentName}</Text>
          {state === 'accepted' && <Badge tone="success" icon={Mic} label={t.isSpeaking} />}
        </Stack>
        {state === 'accepted' ? (
          <Button kind="secondary" label={t.mute} spokenLabel={t.muteNamed(studentName)} onPress={lower} />
        ) : (
          <>
            <Button
              label={t.accept}
              spokenLabel={t.acceptNamed(studentName)}
              onPress={() => write(classes.acceptHand, { params: { id } })}
            />
            <IconButton icon={X} label={t.lowerNamed(studentName)} onPress={lower} />
          </>
        )}
      </Row>
      {question ? <Text>{question}</Text> : null}
      {state === 'accepted' && camera && <Picture shot={{ feed: camera, label: t.cameraOf(studentName) }} />}
    </Card>
  );
}

export function HandQueue({ classId, speakerCamera }: { classId: string; speakerCamera?: Feed }) {
  const t = useStrings(liveStrings);
  const { write } = useAccount();
  const queue = useHands(classId);
  const waiting = queue.data?.filter(({ state }) => state === 'raised') ?? [];
  const lowerAll = waiting.length > 1 && (
    <Button
      kind="quiet"
      label={t.lowerAll}
      onPress={() => write(classes.lowerAllHands, { params: { id: classId } })}
    />
  );
  return (
    <Section title={t.queue} action={lowerAll}>
      <Paged pages={queue} empty={<EmptyLine text={t.noHands} />}>
        {(hands) => hands.map((hand) => <Hand key={hand.id} hand={hand} camera={speakerCamera} />)}
      </Paged>
    </Section>
  );
}
