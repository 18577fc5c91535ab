import { chat, isStaff } from '@online-classes/contract';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useSearch } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, EmptyLine, EmptyState, List, Paged, Screen, SearchInput, Stack } from '../../ui';
import { chatStrings } from './strings';
import { ThreadRow } from './ThreadRow';

function NoChats() {
  const t = useStrings(chatStrings);
  const go = useGo();
  if (isStaff(useUser())) return <EmptyState title={t.noChats} detail={t.noChatsForTeacher} />;
  return (
    <EmptyState title={t.noChats} detail={t.noChatsForParent}>
      <Button label={t.chooseTeacher} onPress={() => go.section('Teachers')} />
    </EmptyState>
  );
}

export function ThreadList({ selectedId }: { selectedId?: string }) {
  const t = useStrings(chatStrings);
  const { noMatches } = useStrings(commonStrings);
  const threads = useSearch(chat.threads, { query: {} });
  return (
    <Stack>
      {isStaff(useUser()) && <SearchInput label={t.search} onSearch={threads.setSearch} />}
      <Paged pages={threads.pages} empty={threads.search ? <EmptyLine text={noMatches} /> : <NoChats />}>
        {(items) => (
          <List>
            {items.map((thread) => (
              <ThreadRow key={thread.id} thread={thread} selected={thread.id === selectedId} />
            ))}
          </List>
        )}
      </Paged>
    </Stack>
  );
}

export function ChatsScreen() {
  const t = useStrings(chatStrings);
  return (
    <Screen title={isStaff(useUser()) ? t.parentChats : t.chats} width="form">
      <ThreadList />
    </Screen>
  );
}
