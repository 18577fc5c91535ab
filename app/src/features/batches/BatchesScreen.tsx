import { batches, type Course } from '@online-classes/contract';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages } from '../../core/queries';
import {
  Button,
  Card,
  Chips,
  EmptyLine,
  EmptyState,
  Heading,
  IconButton,
  List,
  ListRow,
  Paged,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../ui';
import { BatchDialog } from './BatchDialog';
import { BatchList } from './BatchList';
import { CopyMaterialDialog } from './CopyMaterialDialog';
import { CourseDialog } from './CourseDialog';
import { useMyBatches } from './queries';
import { batchStrings } from './strings';

function CourseCard({ course, onEdit }: { course: Course; onEdit: () => void }) {
  const t = useStrings(batchStrings);
  const [adding, setAdding] = useState(false);
  const [copying, setCopying] = useState(false);
  return (
    <Card padding="none" gap="none">
      <Row padding="lg" gap="xs">
        <Stack grow gap="none">
          <Heading>{course.title}</Heading>
          <Text variant="caption">{course.subjects.join(', ')}</Text>
        </Stack>
        <IconButton icon={Pencil} label={t.editNamed(course.title)} onPress={onEdit} />
      </Row>
      <Paged
        pages={usePages(batches.list, { query: { courseId: course.id } })}
        empty={<EmptyLine text={t.noBatches} />}
      >
        {(items) => <BatchList items={items} />}
      </Paged>
      <Row wrap padding="sm" gap="none">
        <Button
          kind="quiet"
          icon={Plus}
          label={t.newBatch}
          spokenLabel={t.newBatchIn(course.title)}
          onPress={() => setAdding(true)}
        />
        <Button
          kind="quiet"
          icon={Copy}
          label={t.copyMaterial}
          spokenLabel={t.copyInto(course.title)}
          onPress={() => setCopying(true)}
        />
      </Row>
      {copying && <CopyMaterialDialog course={course} onClose={() => setCopying(false)} />}
      {adding && <BatchDialog courseId={course.id} onClose={() => setAdding(false)} />}
    </Card>
  );
}

function ArchivedBatches() {
  const t = useStrings(batchStrings);
  return (
    <Paged
      pages={usePages(batches.list, { query: { show: 'archived' } })}
      empty={<EmptyLine text={t.noneArchived} />}
    >
      {(items) => <BatchList items={items} />}
    </Paged>
  );
}

function CoursesAndBatches() {
  const t = useStrings(batchStrings);
  const [show, setShow] = useState<keyof typeof t.shown>('active');
  const [editing, setEditing] = useState<{ course?: Course }>();
  const courses = usePages(batches.courses, { query: { show } });

  return (
    <Screen
      title={t.coursesAndBatches}
      actions={<Button icon={Plus} label={t.newCourse} onPress={() => setEditing({})} />}
    >
      <Chips label={t.show} choices={t.shown} value={show} onChange={setShow} />
      {show === 'active' ? (
        <Paged pages={courses} empty={<EmptyState title={t.noCourses} detail={t.noCoursesDetail} />}>
          {(items) =>
            items.map((course) => (
              <CourseCard key={course.id} course={course} onEdit={() => setEditing({ course })} />
            ))
          }
        </Paged>
      ) : (
        <>
          <ArchivedBatches />
          <Paged pages={courses} empty={null}>
            {(items) => (
              <Section title={t.archivedCourses}>
                <List>
                  {items.map((course) => (
                    <ListRow key={course.id} title={course.title} onPress={() => setEditing({ course })} />
                  ))}
                </List>
              </Section>
            )}
          </Paged>
        </>
      )}
      {editing && <CourseDialog course={editing.course} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

function TaughtBatches() {
  const t = useStrings(batchStrings);
  return (
    <Screen title={t.batches}>
      <Paged
        pages={useMyBatches()}
        empty={<EmptyState title={t.noOwnBatches} detail={t.noOwnBatchesDetail} />}
      >
        {(items) => <BatchList items={items} />}
      </Paged>
    </Screen>
  );
}

export const BatchesScreen = () => (useUser().role === 'admin' ? <CoursesAndBatches /> : <TaughtBatches />);
