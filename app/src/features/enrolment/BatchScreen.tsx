import { type Batch, isStaff } from '@online-classes/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import {
  Button,
  Card,
  Columns,
  Fact,
  LoadedScreen,
  Notice,
  Paged,
  Screen,
  Stack,
  Text,
  useWide,
} from '../../ui';
import { BatchDialog } from '../batches/BatchDialog';
import { BatchList } from '../batches/BatchList';
import { Groups } from '../batches/Groups';
import { useBatch, useMyBatches } from '../batches/queries';
import { batchStrings } from '../batches/strings';
import { EnrolDialog } from './EnrolDialog';
import { Roster } from './Roster';
import { enrolmentStrings } from './strings';

function BatchPage({ batch }: { batch: Batch }) {
  const t = useStrings(batchStrings);
  const { enrolByCode } = useStrings(enrolmentStrings);
  const user = useUser();
  const wide = useWide();
  const allBatches = useMyBatches();
  const [dialog, setDialog] = useState<'edit' | 'enrol'>();
  const close = () => setDialog(undefined);
  const editable = user.role === 'admin' && !batch.archived;

  const actions = user.role === 'admin' && (
    <>
      <Button kind="secondary" label={t.editBatch} onPress={() => setDialog('edit')} />
      {editable && <Button icon={UserPlus} label={enrolByCode} onPress={() => setDialog('enrol')} />}
    </>
  );

  return (
    <Screen title={batch.name} subtitle={batch.course.title} actions={actions}>
      <Columns weights={[1, 2]}>
        {wide && isStaff(user) && (
          <Paged pages={allBatches} empty={null}>
            {(items) => <BatchList items={items} selectedId={batch.id} />}
          </Paged>
        )}
        <Stack gap="xl">
          {batch.archived && <Notice tone="warning" text={t.isArchived} />}
          <Card>
            {batch.course.description ? <Text muted>{batch.course.description}</Text> : null}
            <Fact icon={BookOpen} text={batch.course.subjects.join(', ')} />
            <Fact
              icon={GraduationCap}
              text={batch.teachers.map(({ name }) => name).join(', ') || t.noTeachers}
            />
            <Fact icon={Users} text={t.studentCount(batch.studentCount)} />
          </Card>
          {isStaff(user) && (
            <>
              <Groups batchId={batch.id} editable={editable} />
              <Roster batch={batch} editable={editable} />
            </>
          )}
        </Stack>
      </Columns>
      {dialog === 'edit' && <BatchDialog courseId={batch.course.id} batch={batch} onClose={close} />}
      {dialog === 'enrol' && <EnrolDialog batchId={batch.id} onClose={close} />}
    </Screen>
  );
}

export const BatchScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(batchStrings).batch} reading={useBatch(id)}>
    {(batch) => <BatchPage batch={batch} />}
  </LoadedScreen>
);
