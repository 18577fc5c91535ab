import type { LiveClass } from '@online-classes/contract';
import Video from 'lucide-react-native/icons/video';
import { facts, useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { ListRow, type ListRowProps, Tile } from '../../ui';
import { useClassBadge } from './ClassBadge';

export function useClassRow() {
  const format = useFormat();
  const go = useGo();
  const badgeOf = useClassBadge();
  return (liveClass: LiveClass): ListRowProps => ({
    leading: <Tile icon={Video} tone={liveClass.status === 'live' ? 'brand' : 'accent'} />,
    title: liveClass.title,
    caption: `${format.when(liveClass.startAt)}\n${facts(liveClass.subject, liveClass.batchName)}`,
    badge: badgeOf(liveClass),
    onPress: () => go.to(liveClass.status === 'live' ? 'LiveRoom' : 'Class', { id: liveClass.id }),
  });
}

export const ClassRow = ({ liveClass }: { liveClass: LiveClass }) => (
  <ListRow {...useClassRow()(liveClass)} />
);
