import type { RankedStudent } from '@online-classes/contract';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { facts, useFormat } from '../../../core/i18n/format';
import type { Pages } from '../../../core/queries';
import { EmptyLine, Paged, Section, Table, Text } from '../../../ui';
import { oversightStrings } from './strings';

const NONE = '–';

export function RankList({ pages, closed }: { pages: Pages<RankedStudent>; closed: boolean }) {
  const t = useStrings(oversightStrings);
  const { status } = useStrings(commonStrings);
  const format = useFormat();
  const rankOf = ({ rank }: RankedStudent) => String(rank ?? NONE);
  const scoreOf = ({ score }: RankedStudent) => (score === null ? NONE : format.number(score));
  const stateOf = ({ state, submittedAt }: RankedStudent) =>
    facts(t.states[state ?? (closed ? 'absent' : 'notStarted')], submittedAt && format.when(submittedAt));

  return (
    <Section title={t.rankList}>
      <Paged pages={pages} empty={<EmptyLine text={t.nobody} />}>
        {(students) => (
          <Table
            label={t.rankList}
            items={students}
            row={(student) => ({
              leading: (
                <Text variant="heading" tone="accent" centred style={{ minWidth: 32 }}>
                  {rankOf(student)}
                </Text>
              ),
              title: student.name,
              caption: stateOf(student),
              trailing: <Text variant="heading">{scoreOf(student)}</Text>,
            })}
            columns={[
              { title: t.rank, cell: rankOf },
              { title: t.student, cell: ({ name }) => name, weight: 3 },
              { title: t.score, cell: scoreOf },
              {
                title: status,
                cell: (student) => <Text variant="caption">{stateOf(student)}</Text>,
                weight: 4.5,
              },
            ]}
          />
        )}
      </Paged>
    </Section>
  );
}
