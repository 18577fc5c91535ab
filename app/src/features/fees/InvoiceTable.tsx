import type { Invoice } from '@online-classes/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts, useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Avatar, Badge, Table, Tile } from '../../ui';
import { feeStrings } from './strings';

const TONES = {
  due: 'accent',
  processing: 'warning',
  failed: 'danger',
  overdue: 'danger',
  paid: 'success',
  settled: 'success',
  cancelled: 'neutral',
} as const;

/** What the family is asked for in all. */
export const chargeOf = ({ amountMinor, concessionMinor, waivedMinor }: Invoice) =>
  amountMinor - concessionMinor - waivedMinor;

export function InvoiceBadge({ invoice: { status, settledBy } }: { invoice: Invoice }) {
  const t = useStrings(feeStrings);
  return (
    <Badge
      tone={TONES[status]}
      label={status === 'settled' ? t.settled[settledBy ?? 'office'] : t.statuses[status]}
    />
  );
}

export function InvoiceTable({ invoices, withStudents }: { invoices: Invoice[]; withStudents?: boolean }) {
  const t = useStrings(feeStrings);
  const { status } = useStrings(commonStrings);
  const { money, date } = useFormat();
  const go = useGo();
  const amountOf = (invoice: Invoice) => {
    const { balanceMinor } = invoice;
    const charge = chargeOf(invoice);
    if (balanceMinor < 0) return t.refundDue(money(-balanceMinor));
    return balanceMinor > 0 && balanceMinor < charge
      ? t.leftOf(money(balanceMinor), money(charge))
      : money(charge);
  };

  return (
    <Table
      label={t.invoices}
      items={invoices}
      row={(invoice) => ({
        leading: withStudents ? (
          <Avatar name={invoice.student.name} />
        ) : (
          <Tile icon={Wallet} tone={TONES[invoice.status]} />
        ),
        title: facts(withStudents && invoice.student.name, invoice.title),
        caption: `${amountOf(invoice)}\n${(invoice.balanceMinor > 0 ? t.dueBy : t.dated)(date(invoice.dueOn))}`,
        badge: <InvoiceBadge invoice={invoice} />,
        onPress: () => go.to('Invoice', { id: invoice.id }),
      })}
      columns={[
        ...(withStudents
          ? [{ title: t.student, cell: ({ student }: Invoice) => student.name, weight: 1.6 }]
          : []),
        { title: t.invoice, cell: ({ title }) => title, weight: 1.8 },
        { title: t.dueDate, cell: ({ dueOn }) => date(dueOn), weight: 1.1 },
        { title: status, cell: (invoice) => <InvoiceBadge invoice={invoice} />, weight: 1.4 },
        { title: t.amount, cell: (invoice) => money(chargeOf(invoice)), end: true },
        { title: t.balance, cell: ({ balanceMinor }) => money(balanceMinor), end: true },
      ]}
    />
  );
}
