import { exams, type LateDelivery, spellResponse, type StudentResponse } from '@online-classes/contract';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, useFormat } from '../../../core/i18n/format';
import { usePages } from '../../../core/queries';
import { Badge, Button, Card, Paged, Row, Section, Text } from '../../../ui';
import { oversightStrings } from './strings';

const TONES = { counted: 'success', waiting: 'warning', refused: 'danger' } as const;

function Delivery({ delivery }: { delivery: LateDelivery }) {
  const t = useStrings(oversightStrings);
  const format = useFormat();
  const { write } = useAccount();
  const { id, status, receivedAt } = delivery;
  const spell = (response: StudentResponse | null) => (response ? spellResponse(response) : t.blank);
  const decide = (decision: 'counted' | 'refused') =>
    write(exams.decideLateDelivery, { params: { id }, body: { status: decision } });

  return (
    <Card gap="sm">
      <Row justify="between">
        <Text variant="strong">{delivery.studentName}</Text>
        <Badge tone={TONES[status]} label={t.lateStatuses[status]} />
      </Row>
      <Text variant="caption">
        {t.arrived(
          format.when(receivedAt),
          format.wait(Date.parse(receivedAt) - Date.parse(delivery.deadlineAt)),
        )}
      </Text>
      <Row wrap gap="xs">
        {delivery.changes.map(({ number, before, after, inTime }, index) => (
          <Badge
            key={index}
            label={facts(t.change(number, spell(before), spell(after)), !inTime && t.afterTime)}
          />
        ))}
      </Row>
      <Text>{t.scoreChange(format.number(delivery.scoreWithout), format.number(delivery.scoreWith))}</Text>
      <Row wrap justify="end" gap="sm">
        {status !== 'refused' && <Button kind="danger" label={t.refuse} onPress={() => decide('refused')} />}
        {status !== 'counted' && (
          <Button kind="secondary" label={t.count} onPress={() => decide('counted')} />
        )}
      </Row>
    </Card>
  );
}

export function LateDeliveries({ examId }: { examId: string }) {
  const t = useStrings(oversightStrings);
  return (
    <Paged pages={usePages(exams.lateDeliveries, { params: { id: examId }, query: {} })} empty={null}>
      {(deliveries) => (
        <Section title={t.lateAnswers}>
          <Text variant="caption">{t.lateHint}</Text>
          {deliveries.map((delivery) => (
            <Delivery key={delivery.id} delivery={delivery} />
          ))}
        </Section>
      )}
    </Paged>
  );
}
