import { assignments } from '@online-classes/contract';
import { useStrings } from '../../../core/i18n/catalogue';
import { usePages } from '../../../core/queries';
import { Avatar, EmptyLine, List, ListRow, Paged, Section } from '../../../ui';
import { assignmentStrings } from '../strings';
import { gradingStrings } from './strings';

export function MissingList({ assignmentId }: { assignmentId: string }) {
  const t = useStrings(gradingStrings);
  const missing = usePages(assignments.missing, { params: { id: assignmentId }, query: {} });
  return (
    <Section title={useStrings(assignmentStrings).tally.missing}>
      <Paged pages={missing} empty={<EmptyLine text={t.nobodyMissing} />}>
        {(students) => (
          <List>
            {students.map(({ id, name, returned }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                caption={returned ? t.awaitingRedo : undefined}
              />
            ))}
          </List>
        )}
      </Paged>
    </Section>
  );
}
