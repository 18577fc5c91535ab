import { classes, type RaisedHand } from '@online-classes/contract';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Badge, Button, Card, EmptyLine, IconButton, Paged, Row, Section, Stack, Text } from '../../../ui';
import { useHands } from '../queries';
import { liveStrings } from './strings';

function Hand({ hand: { id, studentName, question, state } }: { hand: RaisedHand }) {
  const t = useStrings(liveStrings);
  const { write } = useAccount();
  const lower = () => write(classes.lowerHand, { params: { id } });
  return (
    <Card gap="xs">
      <Row gap="xs">
        <Stack grow gap="xs" style={{ alignItems: 'flex-start' }}>
          <Text variant="strong">{studentName}</Text>
          {state === 'accepted' && <Badge tone="success" icon={Mic} label={t.isSpeaking} />}
        </Stack>
        {state === 'accepted' ? (
          <Button
            kind="secondary"
            label={t.finish}
            spokenLabel={t.finishNamed(studentName)}
            onPress={lower}
          />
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
    </Card>
  );
}

export function HandQueue({ classId }: { classId: string }) {
  const t = useStrings(liveStrings);
  return (
    <Section title={t.queue}>
      <Paged pages={useHands(classId)} empty={<EmptyLine text={t.noHands} />}>
        {(hands) => hands.map((hand) => <Hand key={hand.id} hand={hand} />)}
      </Paged>
    </Section>
  );
}
