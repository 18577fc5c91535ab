import { type AssignmentSummary, MINUTE } from '@online-classes/contract';
import { useFromClock } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useQueued } from '../../core/queries';
import { Badge, Row } from '../../ui';
import { laneOf, queuedSubmissions } from './queue';
import { assignmentStrings } from './strings';

export const STAGE_TONES = {
  pending: 'brand',
  overdue: 'danger',
  waiting: 'warning',
  refused: 'danger',
  submitted: 'accent',
  graded: 'success',
  returned: 'warning',
} as const;

export const LateBadge = () => <Badge tone="danger" label={useStrings(assignmentStrings).late} />;

/** Where an assignment stands: for a student their own work, unsent work included, and for staff the batch's. */
export function Standing({
  assignment: { id, dueAt, maxMarks, submission, tally },
}: {
  assignment: AssignmentSummary;
}) {
  const t = useStrings(assignmentStrings);
  const format = useFormat();
  const queued = useQueued(queuedSubmissions, laneOf(id)).at(-1);
  const unsubmitted = useFromClock(MINUTE, (now) => (now > Date.parse(dueAt) ? 'overdue' : 'pending'));

  if (tally) {
    const handedIn = tally.toGrade + tally.graded;
    return (
      <Row wrap gap="xs" style={{ flexShrink: 1 }}>
        <Badge label={t.handedIn(handedIn, handedIn + tally.missing)} />
        {tally.toGrade > 0 && <Badge tone="brand" label={t.toGrade(tally.toGrade)} />}
      </Row>
    );
  }

  const stage = queued ? (queued.refusal ? 'refused' : 'waiting') : (submission?.state ?? unsubmitted);
  const label =
    stage === 'graded' ? t.outOf(format.number(submission?.marks ?? 0), maxMarks) : t.stages[stage];
  return (
    <Row gap="xs">
      <Badge tone={STAGE_TONES[stage]} label={label} />
      {submission?.late && <LateBadge />}
    </Row>
  );
}
