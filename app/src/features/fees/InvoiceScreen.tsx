import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useEffectEvent } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Button, Card, LoadedScreen, Notice, Row, Screen, Spinner, Text } from '../../ui';
import { History } from './History';
import { chargeOf, InvoiceBadge } from './InvoiceTable';
import { OfficeLedger } from './office/OfficeLedger';
import { type FullInvoice, useInvoice } from './queries';
import { feeStrings } from './strings';
import { usePaying } from './usePaying';

function InvoicePage({ invoice }: { invoice: FullInvoice }) {
  const t = useStrings(feeStrings);
  const { money, date } = useFormat();
  const { role } = useUser();
  const { payable, failure, sheet, pay, openLink, shareLink } = usePaying(invoice);
  const { amountMinor, concessionMinor, waivedMinor, balanceMinor, status, entries } = invoice;
  const charge = chargeOf(invoice);
  const owed = balanceMinor > 0;

  const actions = payable && (
    <>
      {role !== 'parent' && <Button kind="secondary" icon={Share2} label={t.shareLink} onPress={shareLink} />}
      {role === 'student' && <Button label={t.pay(money(balanceMinor))} onPress={pay} />}
      {role === 'parent' && <Button label={t.openLink} onPress={openLink} />}
    </>
  );

  return (
    <Screen title={invoice.title} subtitle={invoice.student.name} width="form" actions={actions}>
      {failure && <Notice tone="danger" text={failure} />}
      <Card gap="xs">
        <Row aria-live="polite">
          <InvoiceBadge invoice={invoice} />
        </Row>
        <Text variant="display">{money(owed ? balanceMinor : charge)}</Text>
        {owed && balanceMinor < charge && <Text>{t.leftOf(money(balanceMinor), money(charge))}</Text>}
        {concessionMinor > 0 && (
          <Text muted>{t.afterConcession(money(amountMinor), money(concessionMinor))}</Text>
        )}
        {waivedMinor > 0 && <Text muted>{t.refundedPart(money(waivedMinor))}</Text>}
        <Text muted>{(owed ? t.dueBy : t.dated)(date(invoice.dueOn))}</Text>
      </Card>
      {balanceMinor < 0 && <Notice tone="warning" text={t.refundDue(money(-balanceMinor))} />}
      {status === 'processing' && <Notice text={t.processing} />}
      {status === 'failed' && <Notice tone="warning" text={t.failed} />}
      {owed && !payable && role !== 'admin' && <Notice text={t.payAtOffice} />}
      {role === 'admin' ? <OfficeLedger invoice={invoice} /> : <History entries={entries} />}
      {sheet}
    </Screen>
  );
}

export const InvoiceScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(feeStrings).invoice} reading={useInvoice(id)}>
    {(invoice) => <InvoicePage invoice={invoice} />}
  </LoadedScreen>
);

function OnwardToPaying({ invoice }: { invoice: FullInvoice }) {
  const go = useGo();
  const { role } = useUser();
  const { payable, openLink } = usePaying(invoice);
  const proceed = useEffectEvent(() => {
    // First, so that coming back from the pay page does not open it again.
    go.instead('Invoice', { id: invoice.id });
    if (payable && role === 'parent') void openLink();
  });
  useEffect(() => proceed(), []);
  return <Spinner />;
}

/** Where an invoice's notification leads: to a fresh payment link for a parent, and to the invoice for a student. */
export const PayInvoiceScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(feeStrings).invoice} reading={useInvoice(id)}>
    {(invoice) => <OnwardToPaying invoice={invoice} />}
  </LoadedScreen>
);
