import type { Announcement, AnnouncementType } from '@online-classes/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Badge, ListRow, Row, Tile } from '../../ui';
import { notificationStrings } from '../notifications/strings';
import { notificationWording } from '../notifications/wording';

export const useTypeNames = () => useStrings(notificationWording).announcement.kinds;

export const TypeTag = ({ type }: { type: AnnouncementType }) => (
  <Badge tone={type === 'exam' ? 'warning' : 'accent'} label={useTypeNames()[type]} />
);

export function AnnouncementRow({ announcement }: { announcement: Announcement }) {
  const { id, type, title, authorName, createdAt, unread } = announcement;
  const t = useStrings(notificationStrings);
  const go = useGo();
  return (
    <ListRow
      leading={<Tile icon={Megaphone} tone={unread ? 'brand' : 'neutral'} />}
      title={title}
      caption={facts(authorName, useFormat().day(createdAt))}
      badge={
        <Row gap="xs">
          <TypeTag type={type} />
          {unread && <Badge tone="brand" label={t.unread} />}
        </Row>
      }
      onPress={() => go.to('Announcement', { id })}
    />
  );
}
