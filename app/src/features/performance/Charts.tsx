import type { TestStanding } from '@online-classes/contract';
import { uniq } from 'es-toolkit';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { Badge, LineChart, Row } from '../../ui';
import { performanceStrings } from './strings';

/** More would crowd a phone's width. */
const TESTS_DRAWN = 20;

interface Props {
  /** Newest first. */
  tests: TestStanding[];
}

function useTimeline(tests: TestStanding[]) {
  const format = useFormat();
  const drawn = tests.slice(0, TESTS_DRAWN).reverse();
  const ends = [...drawn.slice(0, 1), ...drawn.slice(-1)];
  return { drawn, span: uniq(ends.map(({ heldAt }) => format.day(heldAt))) };
}

export function ScoreChart({ tests, height }: Props & { height?: number }) {
  const t = useStrings(performanceStrings);
  const { drawn, span } = useTimeline(tests);
  const own = drawn.map(({ result }) => result?.percent ?? null);
  return (
    <LineChart
      label={t.scoresSpoken(
        own.map((percent) => (percent === null ? t.absent : t.percent(percent))).join(', '),
      )}
      series={[
        { label: t.score, values: own, tone: 'brand' },
        {
          label: t.batchAverage,
          values: drawn.map((test) => test.batchAverage),
          tone: 'accent',
          dashed: true,
        },
      ]}
      levels={[0, 50, 100]}
      levelText={t.percent}
      span={span}
      height={height}
    />
  );
}

/** The first rank is at the top, so that a rising line is good news here too. */
export function RankChart({ tests }: Props) {
  const t = useStrings(performanceStrings);
  const { drawn, span } = useTimeline(tests);
  const ranks = drawn.map(({ result }) => result?.rank ?? null);
  const last = Math.max(2, ...drawn.map(({ result }) => result?.outOf ?? 0));
  return (
    <LineChart
      label={t.ranksSpoken(ranks.map((rank) => rank ?? t.absent).join(', '))}
      series={[{ label: t.rank, values: ranks, tone: 'brand' }]}
      levels={uniq([last, Math.ceil(last / 2), 1])}
      levelText={String}
      span={span}
    />
  );
}

const TRENDS = {
  up: { icon: TrendingUp, tone: 'success' },
  down: { icon: TrendingDown, tone: 'warning' },
  level: { icon: MoveRight, tone: 'neutral' },
} as const;

export function Trend({ tests }: Props) {
  const t = useStrings(performanceStrings);
  // Rounded first, so that the difference agrees with the percentages that are shown.
  const [latest, before] = tests.flatMap(({ result }) => (result ? Math.round(result.percent) : []));
  if (!tests[0]?.result || latest === undefined || before === undefined) return null;
  const direction = latest === before ? 'level' : latest > before ? 'up' : 'down';
  return (
    <Row>
      <Badge {...TRENDS[direction]} label={t.trend[direction](Math.abs(latest - before))} />
    </Row>
  );
}
