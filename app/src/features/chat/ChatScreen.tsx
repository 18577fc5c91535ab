import { chat, isStaff, type Message, type Thread } from '@online-classes/contract';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { type FlatList, ScrollView } from 'react-native';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, Card, LoadedScreen, Notice, Row, Screen, Stack, useColors, useWide } from '../../ui';
import { ThreadList } from './ChatsScreen';
import { Composer } from './Composer';
import { useNewestMessages } from './history';
import { MessageList } from './MessageList';
import { chatStrings } from './strings';
import { useRelation } from './ThreadRow';

function Conversation({ thread }: { thread: Thread }) {
  const t = useStrings(chatStrings);
  const readOnly = isStaff(useUser()) ? t.readOnlyForTeacher : t.readOnlyForParent;
  const list = useRef<FlatList<Message>>(null);
  return (
    <>
      <Stack grow>
        <MessageList ref={list} thread={thread} />
      </Stack>
      {thread.writable ? (
        <Composer threadId={thread.id} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      ) : (
        <Stack padding="md">
          <Notice tone="neutral" icon={Lock} text={readOnly} />
        </Stack>
      )}
    </>
  );
}

function ChatPage({ thread }: { thread: Thread }) {
  const t = useStrings(chatStrings);
  const go = useGo();
  const wide = useWide();
  const { ground, line } = useColors();
  const toStudent = (
    <Button
      kind="quiet"
      icon={ChartLine}
      iconOnly={!wide}
      label={t.performance}
      onPress={() => go.to('Student', { id: thread.student.id })}
    />
  );
  return (
    <Screen fill title={thread.other.name} subtitle={useRelation(thread)} status={toStudent}>
      {wide ? (
        <Row grow gap="xl" padding="xxl" style={{ alignItems: 'stretch', paddingTop: 0 }}>
          <ScrollView style={{ flex: 1, maxWidth: 360 }}>
            <ThreadList selectedId={thread.id} />
          </ScrollView>
          <Card
            padding="none"
            gap="none"
            style={{ flex: 2, backgroundColor: ground, borderWidth: 1, borderColor: line }}
          >
            <Conversation thread={thread} />
          </Card>
        </Row>
      ) : (
        <Conversation thread={thread} />
      )}
    </Screen>
  );
}

export function ChatScreen({ id }: { id: string }) {
  // Asked for together, so that a slow network costs one round trip and not two.
  useNewestMessages(id);
  return (
    <LoadedScreen title={useStrings(chatStrings).chat} reading={useRead(chat.thread, { params: { id } })}>
      {(thread) => <ChatPage thread={thread} />}
    </LoadedScreen>
  );
}
