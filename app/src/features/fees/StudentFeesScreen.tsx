import { BillingDetails, fees, type Invoice, STATES } from '@online-classes/contract';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import type * as z from 'zod';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { EmptyState, List, ListRow, Paged, Row, Screen, Section, Stack, Stat } from '../../ui';
import { FormDialog, TextField, useForm } from '../../ui/form';
import { DownloadButton } from '../files/DownloadButton';
import { useInstitute } from '../institute/queries';
import { StateField } from '../institute/StateField';
import { InvoiceTable } from './InvoiceTable';
import { useFeeAccount } from './queries';
import { feeStrings } from './strings';

function BillingDialog({
  id,
  initial,
  onClose,
}: {
  id: string;
  initial: z.infer<typeof BillingDetails>;
  onClose: () => void;
}) {
  const t = useStrings(feeStrings);
  const { write } = useAccount();
  const form = useForm({
    schema: BillingDetails,
    initial,
    onSubmit: (body) => write(fees.saveBilling, { params: { id }, body }).then(onClose),
  });
  return (
    <FormDialog title={t.billing} form={form} onClose={onClose}>
      <StateField form={form} name="stateCode" hint={t.stateHint} />
      <TextField form={form} name="address" label={t.address} hint={t.addressHint} multiline />
    </FormDialog>
  );
}

function Invoices({ invoices }: { invoices: Invoice[] }) {
  const t = useStrings(feeStrings);
  const [cancelled, standing] = partition(invoices, ({ status }) => status === 'cancelled');
  return (
    <Stack gap="xl">
      {standing.length > 0 && <InvoiceTable invoices={standing} />}
      {cancelled.length > 0 && (
        <Section title={t.statuses.cancelled}>
          <InvoiceTable invoices={cancelled} />
        </Section>
      )}
    </Stack>
  );
}

/** One student's fees, as they, their parent and the admin see them. */
export function StudentFeesScreen({ id }: { id: string }) {
  const t = useStrings(feeStrings);
  const { money } = useFormat();
  const user = useUser();
  const { call } = useAccount();
  const account = useFeeAccount(id).data;
  const issuer = useInstitute().data?.details;
  const [editing, setEditing] = useState(false);
  const billing =
    account && issuer?.gstin ? (account.billing ?? { stateCode: issuer.stateCode, address: '' }) : undefined;

  return (
    <Screen
      title={t.title}
      subtitle={id === user.id ? undefined : account?.student.name}
      actions={
        user.role === 'admin' && (
          <DownloadButton label={t.spreadsheet} prepare={() => call(fees.ledgerSheet, { params: { id } })} />
        )
      }
    >
      {account && account.invoices > 0 && (
        <Row wrap gap="sm">
          <Stat
            tone={account.overdueMinor > 0 ? 'danger' : 'brand'}
            label={t.totals.owed}
            value={money(account.owedMinor)}
          />
          <Stat tone="success" label={t.totals.paid} value={money(account.paidMinor)} />
        </Row>
      )}
      <Paged
        pages={usePages(fees.invoices, { query: { studentId: id } })}
        empty={<EmptyState title={t.noInvoices} detail={t.noInvoicesDetail} />}
      >
        {(invoices) => <Invoices invoices={invoices} />}
      </Paged>
      {billing && (
        <List>
          <ListRow
            title={t.billing}
            caption={facts(billing.address, STATES[billing.stateCode])}
            onPress={user.role === 'parent' ? undefined : () => setEditing(true)}
          />
        </List>
      )}
      {billing && editing && <BillingDialog id={id} initial={billing} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
