import { type Exam, exams, type RankedStudent } from '@online-classes/contract';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { lazy, Suspense, useState } from 'react';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { facts, lines, useFormat } from '../../../core/i18n/format';
import type { Pages } from '../../../core/queries';
import { EmptyLine, IconButton, Paged, Section, Table, Text } from '../../../ui';
import { DownloadButton } from '../../files/DownloadButton';
import { examStrings } from '../strings';
import { oversightStrings } from './strings';

// Students download this screen too, and need no form library.
const ExtraTimeDialog = lazy(async () => ({ default: (await import('./ExtraTimeDialog')).ExtraTimeDialog }));

const NONE = '–';

export function RankList({
  exam,
  pages,
  closed,
}: {
  exam: Exam;
  pages: Pages<RankedStudent>;
  closed: boolean;
}) {
  const t = useStrings(oversightStrings);
  const { extraTime } = useStrings(examStrings);
  const { status } = useStrings(commonStrings);
  const format = useFormat();
  const { call } = useAccount();
  const [extending, setExtending] = useState<RankedStudent>();

  const rankOf = ({ overallRank }: RankedStudent) => String(overallRank ?? NONE);
  const scoreOf = ({ score }: RankedStudent) => (score === null ? NONE : format.number(score));
  const detailsOf = ({ state, submittedAt, extraMin, rank, batchName }: RankedStudent) =>
    lines(
      exam.batchNames.length > 1 && (rank ? t.rankInBatch(rank, batchName) : batchName),
      !(exam.onPaper && state) &&
        facts(
          t.states[state ?? (closed ? 'absent' : 'notStarted')],
          extraMin > 0 && extraTime(format.minutes(extraMin)),
        ),
      !exam.onPaper && submittedAt && format.when(submittedAt),
    );
  const extendButton = (student: RankedStudent) =>
    (student.state ? student.state === 'in_progress' : !closed) && (
      <IconButton
        icon={ClockPlus}
        label={t.extraTimeFor(student.name)}
        onPress={() => setExtending(student)}
      />
    );

  return (
    <Section title={t.rankList}>
      <Paged pages={pages} empty={<EmptyLine text={t.nobody} />}>
        {(students) => (
          <>
            {students.some(({ score }) => score !== null) && (
              <DownloadButton
                label={t.spreadsheet}
                prepare={() => call(exams.exportRanks, { params: { id: exam.id } })}
              />
            )}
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
                caption: detailsOf(student),
                trailing: extendButton(student) || <Text variant="heading">{scoreOf(student)}</Text>,
              })}
              columns={[
                { title: exam.batchNames.length > 1 ? t.overall : t.rank, cell: rankOf },
                { title: t.student, cell: ({ name }) => name, weight: 3 },
                { title: t.score, cell: scoreOf },
                {
                  title: status,
                  cell: (student) => <Text variant="caption">{detailsOf(student)}</Text>,
                  weight: 4,
                },
                ...(students.some(extendButton)
                  ? [{ title: t.extraTime, cell: extendButton, weight: 1.5, end: true }]
                  : []),
              ]}
            />
          </>
        )}
      </Paged>
      <Suspense>
        {extending && (
          <ExtraTimeDialog examId={exam.id} student={extending} onClose={() => setExtending(undefined)} />
        )}
      </Suspense>
    </Section>
  );
}
