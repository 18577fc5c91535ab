import { type Notification, notifications } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { Badge, Button, EmptyState, List, ListRow, Paged, Screen, Tile } from '../../ui';
import { describe } from './describe';
import { NOTIFICATION_ICONS } from './icons';
import { useUnreadCount } from './queries';
import { notificationStrings } from './strings';
import { useOpenNotification } from './useAlerts';
import { notificationWording } from './wording';

function NotificationRow({
  notification: { id, content, createdAt, readAt },
}: {
  notification: Notification;
}) {
  const t = useStrings(notificationStrings);
  const format = useFormat();
  const open = useOpenNotification();
  const { tag, text } = describe(content, useStrings(notificationWording), format);

  return (
    <ListRow
      leading={<Tile icon={NOTIFICATION_ICONS[content.type]} tone={readAt ? 'neutral' : 'brand'} />}
      title={text}
      caption={facts(tag, format.when(createdAt))}
      badge={!readAt && <Badge tone="brand" label={t.unread} />}
      onPress={() => open({ id, content })}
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
