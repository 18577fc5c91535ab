import { type Batch, isStaff } from '@online-classes/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Button, Card, Columns, Fact, LoadedScreen, Notice, Screen, Section, Text } from '../../ui';
import { BatchDialog } from '../batches/BatchDialog';
import { Groups } from '../batches/Groups';
import { useBatch } from '../batches/queries';
import { batchStrings } from '../batches/strings';
import { EnrolDialog } from './EnrolDialog';
import { Roster } from './Roster';
import { enrolmentStrings } from './strings';

function BatchPage({ batch }: { batch: Batch }) {
  const t = useStrings(batchStrings);
  const { enrolByCode, about } = useStrings(enrolmentStrings);
  const user = useUser();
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
      {batch.archived && <Notice tone="warning" text={t.isArchived} />}
      <Columns>
        <Section title={about}>
          <Card>
            {batch.course.description ? <Text muted>{batch.course.description}</Text> : null}
            <Fact icon={BookOpen} text={batch.course.subjects.join(', ')} />
            <Fact
              icon={GraduationCap}
              text={batch.teachers.map(({ name }) => name).join(', ') || t.noTeachers}
            />
            <Fact icon={Users} text={t.studentCount(batch.studentCount)} />
          </Card>
        </Section>
        {isStaff(user) && <Groups batchId={batch.id} editable={editable} />}
      </Columns>
      {isStaff(user) && <Roster batch={batch} editable={editable} />}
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
