import type { Figures } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { Row, Stat } from '../../ui';
import { performanceStrings } from './strings';

export function FigureStats({ figures }: { figures: Figures }) {
  const t = useStrings(performanceStrings);
  return (
    <Row wrap gap="sm" style={{ alignItems: 'stretch' }}>
      <Stat label={t.testAverage} value={t.percent(figures.testAverage)} />
      <Stat label={t.attendance} value={t.percent(figures.attendance)} />
      <Stat label={t.assignmentAverage} value={t.percent(figures.assignmentAverage)} />
    </Row>
  );
}
