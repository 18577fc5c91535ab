import { type RosterPreview, RosterRefusal } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { Badge, Card, Columns, InParts, ListRow, Notice, Row, Section, Stat, Text } from '../../ui';
import { rosterStrings } from './strings';

const TONES = { created: 'success', changed: 'accent', unchanged: 'neutral', refused: 'danger' } as const;

export function Problems({ problems }: Pick<RosterPreview, 'problems'>) {
  const t = useStrings(rosterStrings);
  return (
    <Section title={t.problems}>
      <Card padding="none" gap="none">
        <InParts items={problems}>
          {({ sheet, row, code, value }) => (
            <ListRow
              key={facts(sheet, String(row), code, value)}
              title={facts(sheet, t.row(row))}
              caption={t.problem[code](value)}
              badge={
                RosterRefusal.safeParse(code).success && <Badge tone="danger" label={t.counts.refused} />
              }
            />
          )}
        </InParts>
      </Card>
    </Section>
  );
}

export function Preview({ preview }: { preview: RosterPreview }) {
  const t = useStrings(rosterStrings);
  const { rows, problems, newBatches, ignoredColumns } = preview;
  const { money } = useFormat();
  const changesOf = ({ changes, opening, concession }: RosterPreview['rows'][number]) =>
    changes.map((change) =>
      change === 'fees'
        ? facts(
            opening !== null && t.paid(money(opening)),
            concession !== null && t.waived(money(concession)),
          )
        : t.change[change],
    );
  return (
    <>
      <Row wrap gap="sm">
        {(Object.keys(TONES) as (keyof typeof TONES)[]).map((kind) => (
          <Stat key={kind} roomy tone={TONES[kind]} label={t.counts[kind]} value={String(preview[kind])} />
        ))}
      </Row>
      <Text>{rows.length > 0 ? t.alsoCreated(preview.newParents, preview.slips) : t.nothingToDo}</Text>
      {newBatches.length > 0 && <Notice text={t.newBatches(newBatches.join(', '))} />}
      {ignoredColumns.length > 0 && <Notice tone="warning" text={t.ignored(ignoredColumns.join(', '))} />}
      <Columns>
        {problems.length > 0 && <Problems problems={problems} />}
        {rows.length > 0 && (
          <Section title={t.changes}>
            <Card padding="none" gap="none">
              <InParts items={rows}>
                {(each) => (
                  <ListRow
                    key={each.sheet + String(each.row)}
                    title={each.name}
                    caption={facts(each.sheet, t.row(each.row), ...changesOf(each))}
                  />
                )}
              </InParts>
            </Card>
          </Section>
        )}
      </Columns>
    </>
  );
}
