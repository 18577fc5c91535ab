import {
  accounts,
  type FeePlan,
  fees,
  PlanGift,
  PlanWithdrawal,
  type ReplyOf,
} from '@online-classes/contract';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { facts, useFormat } from '../../../core/i18n/format';
import { useSearch } from '../../../core/queries';
import { Button, Chips, Dialog, Notice, Text, useFeedback } from '../../../ui';
import {
  Field,
  FormDialog,
  MoneyField,
  type Named,
  Picker,
  TextField,
  useField,
  useForm,
} from '../../../ui/form';
import { BatchPicker } from '../../batches/BatchPicker';
import { feeStrings } from '../strings';
import { officeStrings } from './strings';

type Kind = z.infer<typeof PlanGift>['to'];

interface RecipientProps {
  label: string;
  hints: Record<Kind, string>;
  kind: { value: Kind; change: (kind: Kind) => void };
  recipient: { value: string; error?: string; change: (id: string) => void };
}

function Recipient({ label, hints, kind, recipient }: RecipientProps) {
  const t = useStrings(officeStrings);
  const { student } = useStrings(feeStrings);
  const students = useSearch(accounts.list, { query: { role: 'student' } });
  const [chosen, setChosen] = useState<Named[]>([]);

  function choose(picked: Named[]) {
    setChosen(picked);
    recipient.change(picked[0]?.id ?? '');
  }
  function chooseKind(next: Kind) {
    kind.change(next);
    choose([]);
  }

  return (
    <>
      <Field label={label} hint={hints[kind.value]}>
        <Chips label={label} choices={t.recipients} value={kind.value} onChange={chooseKind} />
      </Field>
      {kind.value === 'batch' ? (
        <BatchPicker value={recipient.value} error={recipient.error} onChange={recipient.change} />
      ) : (
        <Picker
          label={student}
          options={students}
          captionOf={({ phone, enrolmentCode }) => facts(phone, enrolmentCode)}
          chosen={chosen}
          error={recipient.error}
          onChange={choose}
        />
      )}
    </>
  );
}

interface Props {
  plan: FeePlan;
  onClose: () => void;
}

export function GivePlanDialog({ plan: { id, name, instalments }, onClose }: Props) {
  const t = useStrings(officeStrings);
  const { money } = useFormat();
  const { write } = useAccount();
  const { toast } = useFeedback();
  const form = useForm({
    schema: PlanGift,
    initial: { to: 'batch', recipientId: '', concessionMinor: 0, reason: '' },
    refusals: { more_than_balance: 'concessionMinor', plan_already_given: 'recipientId' },
    submitsOnEnter: false,
    async onSubmit(body) {
      const { invoicedStudents } = await write(fees.givePlan, { params: { id }, body });
      toast(invoicedStudents > 0 ? t.invoiced(invoicedStudents) : t.givenToJoiners);
      onClose();
    },
  });
  const kind = useField<z.infer<typeof PlanGift>, Kind>({ form, name: 'to' });
  const recipient = useField<z.infer<typeof PlanGift>, string>({ form, name: 'recipientId' });
  const concession = useWatch({ control: form.fields.control, name: 'concessionMinor' });
  const total = money(sumBy(instalments, ({ amountMinor }) => amountMinor));

  return (
    <FormDialog title={t.giveNamed(name)} action={t.issue} form={form} onClose={onClose}>
      <Text variant="strong">{t.forEach(total, instalments.length)}</Text>
      <Recipient label={t.giveTo} hints={t.recipientHints} kind={kind} recipient={recipient} />
      <MoneyField form={form} name="concessionMinor" label={t.concession} hint={t.concessionHint} />
      {concession !== 0 && <TextField form={form} name="reason" label={t.reason} hint={t.reasonHint} />}
    </FormDialog>
  );
}

export function WithdrawPlanDialog({ plan: { id, name }, onClose }: Props) {
  const t = useStrings(officeStrings);
  const { done } = useStrings(commonStrings);
  const { write } = useAccount();
  const [outcome, setOutcome] = useState<ReplyOf<typeof fees.withdrawPlan>>();
  const form = useForm({
    schema: PlanWithdrawal,
    initial: { from: 'batch', recipientId: '', reason: '' },
    submitsOnEnter: false,
    onSubmit: (body) => write(fees.withdrawPlan, { params: { id }, body }).then(setOutcome),
  });
  const kind = useField<z.infer<typeof PlanWithdrawal>, Kind>({ form, name: 'from' });
  const recipient = useField<z.infer<typeof PlanWithdrawal>, string>({ form, name: 'recipientId' });
  const title = t.withdrawNamed(name);

  if (outcome)
    return (
      <Dialog title={title} onClose={onClose} actions={<Button label={done} onPress={onClose} />}>
        <Text>{t.withdrawn(outcome.freedStudents)}</Text>
        {outcome.keptBy.length > 0 && (
          <Notice tone="warning" text={t.keptBy(outcome.keptBy.map((student) => student.name).join(', '))} />
        )}
      </Dialog>
    );
  return (
    <FormDialog title={title} action={t.withdraw} form={form} onClose={onClose}>
      <Text>{t.withdrawLead}</Text>
      <Recipient label={t.withdrawFrom} hints={t.withdrawHints} kind={kind} recipient={recipient} />
      <TextField form={form} name="reason" label={t.reason} hint={t.reasonHint} />
    </FormDialog>
  );
}
