import type { Message } from '@online-classes/contract';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import type { OutboxEntry } from '../../core/outbox';
import { Card, radius, Row, space, Stack, Text, useColors } from '../../ui';
import { Picture } from '../files/Picture';
import { QueuedFiles, QueuedStatus } from '../files/QueuedFiles';
import type { QueuedMessage } from './messageQueue';
import { chatStrings } from './strings';

const TICKS = { pending: Clock, refused: CircleAlert, sent: Check, read: CheckCheck };

const PHOTO_HEIGHT = 220;

function Tick({ state }: { state: keyof typeof TICKS }) {
  const { ticks } = useStrings(chatStrings);
  const { muted, tones } = useColors();
  const Icon = TICKS[state];
  return (
    <View accessible role="img" aria-label={ticks[state]}>
      <Icon size={16} color={state === 'read' ? tones.brand.ink : muted} />
    </View>
  );
}

interface BubbleProps {
  text: string;
  time?: string;
  /** Only one's own messages have one. */
  tick?: keyof typeof TICKS;
  children: ReactNode;
}

const Bubble = ({ text, time, tick, children }: BubbleProps) => (
  <Card
    tone={tick && 'accent'}
    gap="xs"
    padding="md"
    style={[
      { maxWidth: '85%', paddingVertical: space.sm, borderRadius: radius.tile },
      tick
        ? { alignSelf: 'flex-end', borderBottomRightRadius: space.xs }
        : { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
    ]}
  >
    {children}
    {text ? <Text selectable>{text}</Text> : null}
    <Row justify="end" gap="xs">
      <Text variant="tag" muted>
        {time}
      </Text>
      {tick && <Tick state={tick} />}
    </Row>
  </Card>
);

export const MessageBubble = memo(function MessageBubble({
  message: { text, sentAt, files },
  tick,
}: {
  message: Message;
  tick?: 'sent' | 'read';
}) {
  const t = useStrings(chatStrings);
  return (
    <Bubble text={text} time={useFormat().time(sentAt)} tick={tick}>
      {files.map((file) => (
        <Picture key={file.id} file={file} label={t.photo} maxHeight={PHOTO_HEIGHT} />
      ))}
    </Bubble>
  );
});

export function QueuedBubble({ entry }: { entry: OutboxEntry<QueuedMessage> }) {
  const t = useStrings(chatStrings);
  return (
    <Stack gap="xs">
      <Bubble text={entry.payload.text} tick={entry.refusal ? 'refused' : 'pending'}>
        <QueuedFiles entry={entry} />
        {!entry.refusal && Boolean(entry.files?.length) && <QueuedStatus entry={entry} lead={t.refused} />}
      </Bubble>
      {entry.refusal && <QueuedStatus entry={entry} lead={t.refused} />}
    </Stack>
  );
}
