import { type Notification, type NotificationContent, notifications } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Video from 'lucide-react-native/icons/video';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { type Destination, useGo } from '../../core/routes';
import { Badge, Button, EmptyState, List, ListRow, Paged, Screen, Tile } from '../../ui';
import { notificationStrings } from './strings';
import { useUnreadCount } from './queries';

function NotificationRow({
  notification: { id, content, createdAt, readAt },
}: {
  notification: Notification;
}) {
  const t = useStrings(notificationStrings);
  const format = useFormat();
  const go = useGo();
  const { write } = useAccount();

  function describe(about: NotificationContent): { icon: LucideIcon; text: string; opens: Destination } {
    switch (about.type) {
      case 'course':
        return {
          icon: BookOpen,
          text: t.course[about.event](about.title),
          opens: ['Batch', { id: about.batchId }],
        };
      case 'class':
        return {
          icon: Video,
          text: t.class[about.event](about.title, format.when(about.at)),
          opens: ['Class', { id: about.classId }],
        };
      case 'exam':
        return {
          icon: ClipboardList,
          text: t.exam[about.event](about.title),
          opens: ['Exam', { id: about.examId }],
        };
    }
  }
  const { icon, text, opens } = describe(content);

  function open() {
    // Offline it simply stays unread.
    if (!readAt) write(notifications.markRead, { body: { id } }).catch(noop);
    go.to(...opens);
  }

  return (
    <ListRow
      leading={<Tile icon={icon} tone={readAt ? 'neutral' : 'brand'} />}
      title={text}
      caption={facts(t.types[content.type], format.when(createdAt))}
      badge={!readAt && <Badge tone="brand" label={t.unread} />}
      onPress={open}
    />
  );
}

export function NotificationsScreen() {
  const t = useStrings(notificationStrings);
  const { write } = useAccount();
  const markAll = useUnreadCount() > 0 && (
    <Button
      kind="secondary"
      label={t.markAllRead}
      onPress={() => write(notifications.markRead, { body: {} })}
    />
  );
  return (
    <Screen title={useStrings(commonStrings).notifications} width="form" actions={markAll}>
      <Paged
        pages={usePages(notifications.list, { query: {} })}
        empty={<EmptyState title={t.empty} detail={t.emptyDetail} />}
      >
        {(feed) => (
          <List>
            {feed.map((notification) => (
              <NotificationRow key={notification.id} notification={notification} />
            ))}
          </List>
        )}
      </Paged>
    </Screen>
  );
}
