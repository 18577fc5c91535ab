import { doubts, isStaff } from '@online-classes/contract';
import Camera from 'lucide-react-native/icons/camera';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages, useQueued } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, Card, EmptyState, List, Paged, Screen, Text } from '../../ui';
import { QueuedFiles, QueuedStatus } from '../files/QueuedFiles';
import { DoubtRow } from './DoubtRow';
import { Inbox } from './Inbox';
import { queuedDoubts } from './queue';
import { doubtStrings } from './strings';

function OwnDoubts() {
  const t = useStrings(doubtStrings);
  const go = useGo();
  const asked = usePages(doubts.list, { query: { show: 'all' } });
  const unsent = useQueued(queuedDoubts).filter((entry) => !asked.data?.some(({ id }) => id === entry.id));
  return (
    <Screen
      title={t.title}
      actions={<Button icon={Camera} label={t.ask} onPress={() => go.to('AskDoubt')} />}
    >
      {unsent.map((entry) => (
        <Card key={entry.id}>
          <Text variant="strong">{entry.payload.text || t.about(entry.payload.subject)}</Text>
          <QueuedFiles entry={entry} />
          <QueuedStatus entry={entry} lead={t.doubtNotSent} />
        </Card>
      ))}
      <Paged
        pages={asked}
        empty={unsent.length > 0 ? null : <EmptyState title={t.none} detail={t.noneDetail} />}
      >
        {(items) => (
          <List>
            {items.map((doubt) => (
              <DoubtRow key={doubt.id} doubt={doubt} onPress={() => go.to('Doubt', { id: doubt.id })} />
            ))}
          </List>
        )}
      </Paged>
    </Screen>
  );
}

export const DoubtsScreen = () => (isStaff(useUser()) ? <Inbox /> : <OwnDoubts />);
