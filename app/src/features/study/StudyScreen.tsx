import { study, type StudyCourse } from '@online-classes/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Button,
  Chips,
  EmptyLine,
  EmptyState,
  FilterBar,
  List,
  ListRow,
  Paged,
  Screen,
  SearchInput,
  Section,
  Stack,
  Tile,
} from '../../ui';
import { batchStrings } from '../batches/strings';
import { totalSize, useAllSaved } from '../files/saved';
import { SavedList } from '../files/SavedList';
import { fileStrings } from '../files/strings';
import { Chapters } from './Chapters';
import { MaterialRow } from './MaterialRow';
import { studyStrings } from './strings';

const SAVED_SHOWN = 3;

function Found({ search }: { search: string }) {
  const { noMatches } = useStrings(commonStrings);
  return (
    <Paged pages={usePages(study.latest, { query: { search } })} empty={<EmptyLine text={noMatches} />}>
      {(items) => (
        <List>
          {items.map((material) => (
            <MaterialRow key={material.id} material={material} />
          ))}
        </List>
      )}
    </Paged>
  );
}

function Courses({ courses }: { courses: StudyCourse[] }) {
  const t = useStrings(studyStrings);
  const [chosenId, setChosenId] = useState<string>();
  const course = courses.find(({ id }) => id === chosenId) ?? courses[0];
  const choices = Object.fromEntries(courses.map(({ id, title }) => [id, title]));
  if (!course) return null;
  return (
    <Stack gap="lg">
      {courses.length > 1 && (
        <FilterBar>
          <Chips label={t.course} choices={choices} value={course.id} onChange={setChosenId} />
        </FilterBar>
      )}
      <Chapters course={course} />
    </Stack>
  );
}

export function StudyScreen() {
  const t = useStrings(studyStrings);
  const { size } = useStrings(fileStrings);
  const { makeBatchFirst } = useStrings(batchStrings);
  const go = useGo();
  const { role } = useUser();
  const saved = useAllSaved();
  const courses = usePages(study.courses, { query: {} });
  const [search, setSearch] = useState<string>();

  return (
    <Screen title={t.title}>
      <SearchInput label={t.search} onSearch={setSearch} />
      {search ? (
        <Found search={search} />
      ) : (
        <>
          {role === 'student' && (
            <List>
              <ListRow
                leading={<Tile icon={NotebookPen} tone="brand" />}
                title={t.assignments}
                onPress={() => go.to('MyAssignments')}
              />
            </List>
          )}
          {saved.length > 0 && (
            <Section
              title={t.saved}
              action={
                <Button
                  kind="quiet"
                  label={t.seeSaved(size(totalSize(saved)))}
                  onPress={() => go.to('Saved')}
                />
              }
            >
              <SavedList saved={saved.slice(0, SAVED_SHOWN)} />
            </Section>
          )}
          <Paged
            pages={courses}
            empty={
              <EmptyState
                title={t.noCourses}
                detail={role === 'admin' ? makeBatchFirst : t.noCoursesDetail}
              />
            }
          >
            {(items) => <Courses courses={items} />}
          </Paged>
        </>
      )}
    </Screen>
  );
}
