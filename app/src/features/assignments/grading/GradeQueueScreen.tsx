import { assignments } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, useFormat } from '../../../core/i18n/format';
import { usePages } from '../../../core/queries';
import {
  Avatar,
  Chips,
  Columns,
  EmptyState,
  List,
  ListRow,
  Loaded,
  Paged,
  Screen,
  Section,
  Stack,
} from '../../../ui';
import { WithDraft } from '../../../ui/form';
import { assignmentStrings } from '../strings';
import { GradeForm, type Verdict } from './GradeForm';
import { MissingList } from './MissingList';
import { Pages } from './Pages';
import { gradingStrings } from './strings';

/** All the work that waits for this teacher, or that of one assignment. */
export function GradeQueueScreen({ assignmentId }: { assignmentId?: string }) {
  const t = useStrings(gradingStrings);
  const { gradeQueue, show, outOf, late } = useStrings(assignmentStrings);
  const format = useFormat();
  const [state, setState] = useState<keyof typeof t.lists>('submitted');
  const [chosenId, setChosenId] = useState<string>();
  const queue = usePages(assignments.submissions, { query: { state, assignmentId, limit: 20 } });
  const items = queue.data ?? [];
  const current = items.find(({ id }) => id === chosenId) ?? items[0];
  // A resubmission goes to the back of the queue, and must not take the open pages away with it.
  if (current && current.id !== chosenId) setChosenId(current.id);

  return (
    <Screen title={gradeQueue} page={current?.id}>
      <Chips label={show} choices={t.lists} value={state} onChange={setState} />
      {current ? (
        <Columns weights={[1.6, 1]}>
          <Pages submission={current} />
          <Stack gap="xl">
            <WithDraft<Verdict> key={current.id} name={`grade/${current.id}`}>
              {(draft) => (
                <GradeForm
                  submission={current}
                  draft={draft}
                  onDone={() => setChosenId(items[items.indexOf(current) + 1]?.id)}
                />
              )}
            </WithDraft>
            <Section title={t.lists[state]}>
              <Paged pages={queue} empty={null}>
                {() => (
                  <List>
                    {items.map((item) => (
                      <ListRow
                        key={item.id}
                        leading={<Avatar name={item.studentName} />}
                        title={item.studentName}
                        caption={facts(
                          item.marks !== null && outOf(format.number(item.marks), item.maxMarks),
                          item.title,
                          item.late && late,
                        )}
                        selected={item === current}
                        onPress={() => setChosenId(item.id)}
                      />
                    ))}
                  </List>
                )}
              </Paged>
            </Section>
            <MissingList assignmentId={current.assignmentId} />
          </Stack>
        </Columns>
      ) : (
        <>
          <Loaded reading={queue}>{() => <EmptyState {...t.empty[state]} />}</Loaded>
          {assignmentId && <MissingList assignmentId={assignmentId} />}
        </>
      )}
    </Screen>
  );
}
