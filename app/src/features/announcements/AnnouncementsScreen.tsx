import { announcements, isStaff } from '@online-classes/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, EmptyState, List, Paged, Screen } from '../../ui';
import { notificationStrings } from '../notifications/strings';
import { AnnouncementRow } from './AnnouncementRow';
import { announcementStrings } from './strings';

export function AnnouncementsScreen() {
  const t = useStrings(announcementStrings);
  const { markAllRead } = useStrings(notificationStrings);
  const go = useGo();
  const { write } = useAccount();
  const staff = isStaff(useUser());
  const feed = usePages(announcements.list, { query: {} });

  const action = staff ? (
    <Button icon={Megaphone} label={t.post} onPress={() => go.to('NewAnnouncement')} />
  ) : (
    feed.data?.some(({ unread }) => unread) && (
      <Button
        kind="secondary"
        label={markAllRead}
        onPress={() => write(announcements.markRead, { body: {} })}
      />
    )
  );

  return (
    <Screen title={t.title} width="form" actions={action}>
      <Paged
        pages={feed}
        empty={<EmptyState title={t.empty} detail={staff ? t.emptyForStaff : t.emptyDetail} />}
      >
        {(items) => (
          <List>
            {items.map((announcement) => (
              <AnnouncementRow key={announcement.id} announcement={announcement} />
            ))}
          </List>
        )}
      </Paged>
    </Screen>
  );
}
