import type { TestStanding } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, lines, useFormat } from '../../core/i18n/format';
import { Badge, type ListRowProps, Table, Text } from '../../ui';
import { performanceStrings } from './strings';

function Percent({ test: { result } }: { test: TestStanding }) {
  const t = useStrings(performanceStrings);
  return result ? (
    <Text variant="heading">{t.percent(result.percent)}</Text>
  ) : (
    <Badge tone="warning" label={t.absent} />
  );
}

function useMarks() {
  const t = useStrings(performanceStrings);
  const { number } = useFormat();
  return ({ result, maxScore }: TestStanding) => result && t.outOf(number(result.score), number(maxScore));
}

export function useTestRow() {
  const t = useStrings(performanceStrings);
  const format = useFormat();
  const marksOf = useMarks();
  return (test: TestStanding): ListRowProps => ({
    title: test.title,
    caption: lines(
      facts(format.day(test.heldAt), marksOf(test)),
      test.result && t.rankOf(test.result.rank, test.result.outOf),
      test.batchAverage !== null && t.batchAverageIs(t.percent(test.batchAverage)),
    ),
    trailing: <Percent test={test} />,
  });
}

export function TestTable({ tests, onOpen }: { tests: TestStanding[]; onOpen?: (id: string) => void }) {
  const t = useStrings(performanceStrings);
  const format = useFormat();
  const [rowOf, marksOf] = [useTestRow(), useMarks()];
  return (
    <Table
      label={t.tests}
      items={tests}
      row={(test) => ({ ...rowOf(test), onPress: onOpen && test.result ? () => onOpen(test.id) : undefined })}
      columns={[
        { title: t.test, cell: ({ title }) => title, weight: 3 },
        { title: t.date, cell: ({ heldAt }) => format.day(heldAt) },
        { title: t.marks, cell: marksOf },
        { title: t.score, cell: (test) => <Percent test={test} /> },
        { title: t.batchAverage, cell: ({ batchAverage }) => t.percent(batchAverage) },
        { title: t.rank, cell: ({ result }) => result && t.outOf(result.rank, result.outOf) },
      ]}
    />
  );
}
