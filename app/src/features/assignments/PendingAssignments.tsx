import { assignments, type AssignmentSummary } from '@online-classes/contract';
import { sortBy } from 'es-toolkit';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages, useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, EmptyLine, Later, List, ListRow, Section } from '../../ui';
import { pendingAssignments } from './queries';
import { assignmentStrings } from './strings';
import { useAssignmentRow } from './useAssignmentRow';

const ROWS_SHOWN = 4;

/** So that it can be opened and handed in with no network. */
function ReadAhead({ id }: { id: string }) {
  useRead(assignments.get, { params: { id } }, { staleTime: Infinity });
  return null;
}

const PendingRow = ({ assignment }: { assignment: AssignmentSummary }) => (
  <>
    <ListRow {...useAssignmentRow()(assignment)} />
    <Later>
      <ReadAhead id={assignment.id} />
    </Later>
  </>
);

/** For a student's Home. */
export function PendingAssignments() {
  const t = useStrings(assignmentStrings);
  const go = useGo();
  const { clock } = useAccount();
  const enabled = useUser().role === 'student';
  const pending = usePages(...pendingAssignments, { enabled }).data;
  if (!enabled || !pending) return null;

  // Those nearest to today, so that work missed months ago does not hide what is due tomorrow.
  const nearest = sortBy(pending, [({ dueAt }) => Math.abs(Date.parse(dueAt) - clock.now())]).slice(
    0,
    ROWS_SHOWN,
  );
  return (
    <Section
      title={t.pendingTitle}
      action={
        <Button
          kind="quiet"
          label={t.seeAll}
          spokenLabel={t.seeAllSpoken}
          onPress={() => go.to('MyAssignments')}
        />
      }
    >
      {pending.length === 0 ? (
        <EmptyLine text={t.nonePending} />
      ) : (
        <List>
          {sortBy(nearest, ['dueAt']).map((assignment) => (
            <PendingRow key={assignment.id} assignment={assignment} />
          ))}
        </List>
      )}
    </Section>
  );
}
