import { chat, type Message, type Thread } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { type Ref, useEffect } from 'react';
import { FlatList } from 'react-native';
import { useAccount, useOnline } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useQueued } from '../../core/queries';
import { useInView } from '../../core/useInView';
import { Badge, Button, Loaded, Row, space, Stack, Text } from '../../ui';
import { MessageBubble, QueuedBubble } from './Bubbles';
import { useHistory } from './history';
import { laneOf, queuedMessages } from './messageQueue';
import { chatStrings } from './strings';

/** A message counts as read only once it has been on a screen that someone could see. */
function useMarkingRead({ id, other }: Thread, messages: Message[] = []) {
  const { call } = useAccount();
  const [inView, online] = [useInView(), useOnline()];
  const theirLatest = messages.find(({ senderId }) => senderId === other.id);
  const upTo = theirLatest?.readAt ? undefined : theirLatest?.number;
  useEffect(() => {
    if (upTo && inView && online) call(chat.markRead, { params: { id }, body: { upTo } }).catch(noop);
  }, [call, id, upTo, inView, online]);
}

export function MessageList({ thread, ref }: { thread: Thread; ref: Ref<FlatList<Message>> }) {
  const t = useStrings(chatStrings);
  const format = useFormat();
  const history = useHistory(thread.id);
  const queued = useQueued(queuedMessages, laneOf(thread.id));
  useMarkingRead(thread, history.data);

  function row(message: Message, before: Message | undefined) {
    const day = format.day(message.sentAt);
    const tick = message.number <= thread.readUpTo ? 'read' : 'sent';
    return (
      <Stack gap="sm" style={{ paddingTop: space.sm }}>
        {(!before || format.day(before.sentAt) !== day) && (
          <Row justify="centre">
            <Badge label={day} />
          </Row>
        )}
        <MessageBubble message={message} tick={message.senderId === thread.other.id ? undefined : tick} />
      </Stack>
    );
  }

  const top = history.hasEarlier ? (
    <Button kind="quiet" label={t.earlier} onPress={history.loadEarlier} />
  ) : (
    <Text variant="caption" centred>
      {t.beginning(thread.other.name)}
    </Text>
  );

  return (
    <Loaded reading={history}>
      {(messages) => (
        // Inverted, it opens at the newest message and stays put while earlier ones are added.
        <FlatList
          ref={ref}
          inverted
          role="log"
          aria-label={t.messages}
          tabIndex={0}
          data={messages}
          renderItem={({ item, index }) => row(item, messages[index + 1])}
          initialNumToRender={15}
          onEndReached={() => void history.loadEarlier().catch(noop)}
          onEndReachedThreshold={1}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: space.md }}
          ListFooterComponent={top}
          ListHeaderComponent={
            <Stack gap="sm" style={{ paddingTop: space.sm }}>
              {queued
                .filter((entry) => !messages.some(({ id }) => id === entry.id))
                .map((entry) => (
                  <QueuedBubble key={entry.id} entry={entry} />
                ))}
            </Stack>
          }
        />
      )}
    </Loaded>
  );
}
