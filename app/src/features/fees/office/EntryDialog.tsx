import { fees, OfficeEntry } from '@online-classes/contract';
import { omit } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts } from '../../../core/i18n/format';
import { Notice, Text } from '../../../ui';
import {
  CheckField,
  ChipsField,
  FormDialog,
  MoneyField,
  TextField,
  useForm,
  useIdOf,
} from '../../../ui/form';
import type { FullInvoice } from '../queries';
import { feeStrings } from '../strings';
import { officeStrings } from './strings';

export interface NewEntry {
  kind: OfficeEntry['kind'];
  reversesId?: string;
  title?: string;
}

export function EntryDialog({
  invoice,
  entry: { kind, reversesId = '', title },
  onClose,
}: {
  invoice: FullInvoice;
  entry: NewEntry;
  onClose: () => void;
}) {
  const t = useStrings(officeStrings);
  const { amount, methods } = useStrings(feeStrings);
  const { write } = useAccount();
  const suggested = kind === 'payment' ? invoice.balanceMinor : Math.max(0, -invoice.balanceMinor);
  const form = useForm({
    schema: OfficeEntry,
    initial: {
      kind,
      id: useIdOf(),
      amountMinor: suggested,
      method: 'cash',
      reference: '',
      note: '',
      stillOwed: false,
      reversesId,
    } as OfficeEntry,
    refusals: { more_than_balance: 'amountMinor', more_than_paid: 'amountMinor' },
    onSubmit: (body) => write(fees.record, { params: { id: invoice.id }, body }).then(onClose),
  });
  const method = useWatch({ control: form.fields.control, name: 'method' });
  const movesMoney = kind === 'payment' || kind === 'refund';

  return (
    <FormDialog title={title ?? t.actions[kind]} action={t.actions[kind]} form={form} onClose={onClose}>
      <Text muted>{facts(invoice.student.name, invoice.title)}</Text>
      {kind === 'refund' && <Notice text={t.refundHint} />}
      {(movesMoney || kind === 'concession') && <MoneyField form={form} name="amountMinor" label={amount} />}
      {movesMoney && (
        <>
          <ChipsField
            form={form}
            name="method"
            label={t.method}
            choices={kind === 'refund' ? methods : omit(methods, ['online'])}
          />
          <TextField form={form} name="reference" label={t.references[method]} autoCorrect={false} />
        </>
      )}
      {kind !== 'payment' && <TextField form={form} name="note" label={t.reason} hint={t.reasonHint} />}
      {kind === 'refund' && (
        <CheckField form={form} name="stillOwed" label={t.stillOwed} hint={t.stillOwedHint} />
      )}
    </FormDialog>
  );
}
