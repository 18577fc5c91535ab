import { useStrings } from '../../core/i18n/catalogue';
import { EmptyState, Paged, Screen } from '../../ui';
import { BatchList } from '../batches/BatchList';
import { useMyBatches } from '../batches/queries';
import { studyStrings } from './strings';

export function StudyScreen() {
  const t = useStrings(studyStrings);
  return (
    <Screen title={t.title}>
      <Paged pages={useMyBatches()} empty={<EmptyState title={t.noCourses} detail={t.noCoursesDetail} />}>
        {(items) => <BatchList items={items} />}
      </Paged>
    </Screen>
  );
}
