import { isReversible, type LedgerEntry, moneyHeld } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { useFormat } from '../../../core/i18n/format';
import { useGo } from '../../../core/routes';
import { Button, ButtonsFill, List, ListRow, Row, useWide } from '../../../ui';
import { History } from '../History';
import type { FullInvoice } from '../queries';
import { EntryDialog, type NewEntry } from './EntryDialog';
import { officeStrings } from './strings';

/** An invoice's history, with what the office can add to it. */
export function OfficeLedger({ invoice }: { invoice: FullInvoice }) {
  const t = useStrings(officeStrings);
  const { money } = useFormat();
  const go = useGo();
  const [adding, setAdding] = useState<NewEntry>();
  const [owed, held] = [invoice.balanceMinor > 0, moneyHeld(invoice.entries) > 0];

  const add = (kind: NewEntry['kind']) => (
    <Button
      kind={kind === 'payment' ? 'primary' : 'secondary'}
      label={t.actions[kind]}
      onPress={() => setAdding({ kind })}
    />
  );

  function reverseButton(entry: LedgerEntry, name: string) {
    if (entry.reversed || !isReversible(entry)) return null;
    const title = t.reverseNamed(`${name} ${money(entry.creditMinor)}`);
    return (
      <Button
        kind="quiet"
        label={t.actions.reversal}
        spokenLabel={title}
        onPress={() => setAdding({ kind: 'reversal', reversesId: entry.id, title })}
      />
    );
  }

  return (
    <>
      <Row wrap gap="sm">
        <ButtonsFill value={!useWide()}>
          {owed && add('payment')}
          {owed && add('concession')}
          {held ? add('refund') : owed && add('cancellation')}
        </ButtonsFill>
      </Row>
      <History entries={invoice.entries} actionFor={reverseButton} />
      <List>
        <ListRow
          title={t.allFeesOf(invoice.student.name)}
          onPress={() => go.instead('StudentFees', { id: invoice.student.id })}
        />
      </List>
      {adding && <EntryDialog invoice={invoice} entry={adding} onClose={() => setAdding(undefined)} />}
    </>
  );
}
