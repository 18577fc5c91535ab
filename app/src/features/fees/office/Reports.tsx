import { DAY, dayInIndia, DUES_AGES, fees, MINUTE, PaymentMethod, plus } from '@online-classes/contract';
import { sum, sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useAccount, useNow } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useFormat } from '../../../core/i18n/format';
import { useRead } from '../../../core/queries';
import { EmptyLine, Loaded, Notice, Row, Stack, Stat, Table, Text } from '../../../ui';
import { DayInput } from '../../../ui/form';
import { batchStrings } from '../../batches/strings';
import { DownloadButton } from '../../files/DownloadButton';
import { feeStrings } from '../strings';
import { officeStrings } from './strings';

interface AmountsProps<Key extends string> {
  heading: string;
  keys: readonly Key[];
  names: Record<Key, string>;
  rows: { id: string; name: string; amounts: Record<Key, number> }[];
  empty: string;
  children: ReactNode;
}

function Amounts<Key extends string>({ heading, keys, names, rows, empty, children }: AmountsProps<Key>) {
  const t = useStrings(officeStrings);
  const { money } = useFormat();
  if (rows.length === 0) return <EmptyLine text={empty} />;
  const totalOf = ({ amounts }: (typeof rows)[number]) => sum(Object.values(amounts));

  return (
    <>
      <Row wrap gap="sm">
        <Stat roomy tone="accent" label={t.total} value={money(sumBy(rows, totalOf))} />
        {keys.map((key) => (
          <Stat
            roomy
            key={key}
            label={names[key]}
            value={money(sumBy(rows, ({ amounts }) => amounts[key]))}
          />
        ))}
      </Row>
      <Row wrap>{children}</Row>
      <Table
        label={heading}
        items={rows}
        row={(row) => ({
          title: row.name,
          caption: keys
            .flatMap((key) => (row.amounts[key] === 0 ? [] : `${names[key]}: ${money(row.amounts[key])}`))
            .join('\n'),
          trailing: <Text variant="strong">{money(totalOf(row))}</Text>,
        })}
        columns={[
          { title: heading, cell: ({ name }) => name },
          ...keys.map((key) => ({
            title: names[key],
            cell: ({ amounts }: (typeof rows)[number]) => (amounts[key] === 0 ? '–' : money(amounts[key])),
            end: true,
          })),
          { title: t.total, cell: (row) => <Text variant="strong">{money(totalOf(row))}</Text>, end: true },
        ]}
      />
    </>
  );
}

export function Dues() {
  const t = useStrings(officeStrings);
  const { batch: heading } = useStrings(batchStrings);
  const { spreadsheet } = useStrings(feeStrings);
  const { money } = useFormat();
  const { call } = useAccount();
  return (
    <Loaded reading={useRead(fees.dues, {})}>
      {({ batches, refundDueMinor }) => (
        <>
          {refundDueMinor > 0 && <Notice tone="warning" text={t.refundsDue(money(refundDueMinor))} />}
          <Amounts
            heading={heading}
            keys={DUES_AGES}
            names={t.ages}
            empty={t.noDues}
            rows={batches.map(({ batch, amounts }) => ({ id: '', name: t.noBatch, ...batch, amounts }))}
          >
            <DownloadButton label={spreadsheet} prepare={() => call(fees.duesSheet)} />
          </Amounts>
        </>
      )}
    </Loaded>
  );
}

export function Collections() {
  const t = useStrings(officeStrings);
  const { methods, spreadsheet } = useStrings(feeStrings);
  const format = useFormat();
  const { call } = useAccount();
  const now = useNow(MINUTE);
  const [query, setQuery] = useState({ from: dayInIndia(plus(now, -29 * DAY)), to: dayInIndia(now) });
  const complete = fees.collections.query.safeParse(query).success;
  const report = useRead(fees.collections, { query }, { enabled: complete });

  return (
    <>
      <Row gap="sm" style={{ maxWidth: 420, alignItems: 'flex-start' }}>
        {(['from', 'to'] as const).map((end) => (
          <Stack key={end} grow>
            <DayInput
              label={t[end]}
              value={query[end]}
              onChange={(day) => setQuery({ ...query, [end]: day })}
            />
          </Stack>
        ))}
      </Row>
      {complete && (
        <Loaded reading={report}>
          {({ days }) => (
            <Amounts
              heading={t.day}
              keys={PaymentMethod.options}
              names={methods}
              empty={t.noCollections}
              rows={days.map(({ day, amounts }) => ({ id: day, name: format.day(day), amounts }))}
            >
              <DownloadButton label={spreadsheet} prepare={() => call(fees.collectionsSheet, { query })} />
              <Text variant="caption">{t.netHint}</Text>
            </Amounts>
          )}
        </Loaded>
      )}
    </>
  );
}
