import { batches } from '@online-classes/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useStrings } from '../../core/i18n/catalogue';
import { useRead } from '../../core/queries';
import { Card, EmptyState, Fact, LoadedScreen, Screen, Text } from '../../ui';
import { EnrolmentCodeCard } from '../accounts/EnrolmentCodeCard';
import { useMyBatches } from './queries';
import { batchStrings } from './strings';

export function CourseInfoScreen({ id }: { id: string }) {
  const t = useStrings(batchStrings);
  const joined = useMyBatches().data?.some(({ course }) => course.id === id);
  return (
    <LoadedScreen title={t.newCourse} reading={useRead(batches.course, { params: { id } })}>
      {({ title, description, subjects }) => (
        <Screen title={title} width="form">
          <Card>
            {description ? <Text>{description}</Text> : null}
            <Fact icon={BookOpen} text={subjects.join(', ')} />
          </Card>
          {!joined && (
            <EmptyState title={t.wantToJoin} detail={t.wantToJoinDetail}>
              <EnrolmentCodeCard />
            </EmptyState>
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
