import { fees, type LedgerEntry } from '@online-classes/contract';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { Badge, Card, Row, Section, Stack, Text } from '../../ui';
import { DownloadButton } from '../files/DownloadButton';
import { entryName, feeStrings } from './strings';

function Entry({ entry, name, action }: { entry: LedgerEntry; name: string; action: ReactNode }) {
  const t = useStrings(feeStrings);
  const format = useFormat();
  const { call } = useAccount();
  const { id, method, receiptNumber } = entry;
  const detail = facts(entry.reference, entry.note);
  return (
    <Card gap="sm">
      <Row>
        <Stack grow gap="none">
          <Text variant="strong">{facts(name, method && t.methods[method])}</Text>
          <Text variant="caption">{facts(format.when(entry.recordedAt), entry.recordedBy)}</Text>
          {receiptNumber && <Text variant="caption">{t.receipt(receiptNumber)}</Text>}
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Stack>
        <Stack gap="xs" style={{ alignItems: 'flex-end' }}>
          <Text variant="heading">{format.money(entry.creditMinor)}</Text>
          {entry.reversed && <Badge tone="danger" label={t.reversed} />}
        </Stack>
      </Row>
      {(receiptNumber ?? action) && (
        <Row wrap gap="sm">
          {receiptNumber && (
            <DownloadButton
              label={t.anyReceipt}
              spokenLabel={t.receipt(receiptNumber)}
              prepare={() => call(fees.receipt, { params: { id } })}
            />
          )}
          {action}
        </Row>
      )}
    </Card>
  );
}

export function History({
  entries,
  actionFor,
}: {
  entries: LedgerEntry[];
  actionFor?: (entry: LedgerEntry, name: string) => ReactNode;
}) {
  const t = useStrings(feeStrings);
  if (entries.length === 0) return null;
  return (
    <Section title={t.history}>
      {entries
        .map((entry) => {
          const name = entryName(t.kinds, entry);
          return <Entry key={entry.id} entry={entry} name={name} action={actionFor?.(entry, name)} />;
        })
        .reverse()}
    </Section>
  );
}
