import type { Batch } from '@online-classes/contract';
import Users from 'lucide-react-native/icons/users';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { List, ListRow, Tile } from '../../ui';
import { batchStrings } from './strings';

function BatchRow({ batch }: { batch: Batch }) {
  const t = useStrings(batchStrings);
  const go = useGo();
  return (
    <ListRow
      leading={<Tile icon={Users} />}
      title={batch.name}
      caption={facts(batch.course.title, t.studentCount(batch.studentCount))}
      onPress={() => go.to('Batch', { id: batch.id })}
    />
  );
}

export const BatchList = ({ items }: { items: Batch[] }) => (
  <List>
    {items.map((batch) => (
      <BatchRow key={batch.id} batch={batch} />
    ))}
  </List>
);
