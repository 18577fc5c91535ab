import {
  accounts,
  dayInIndia,
  type FeePlan,
  FeePlanDetails,
  fees,
  MAX_INSTALMENTS,
  MINUTE,
  PlanGift,
} from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useAccount, useNow } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, inIst } from '../../../core/i18n/format';
import { useSearch } from '../../../core/queries';
import { Button, Chips, Columns, IconButton, Notice, Row, Stack, useFeedback } from '../../../ui';
import {
  CheckField,
  DayField,
  Field,
  FormDialog,
  MoneyField,
  type Named,
  Picker,
  TextField,
  useField,
  useForm,
  useIdOf,
} from '../../../ui/form';
import { BatchField } from '../../batches/BatchPicker';
import { batchStrings } from '../../batches/strings';
import { feeStrings } from '../strings';
import { officeStrings } from './strings';

export function PlanDialog({ plan, onClose }: { plan?: FeePlan; onClose: () => void }) {
  const t = useStrings(officeStrings);
  const { archive } = useStrings(batchStrings);
  const { write } = useAccount();
  const id = useIdOf(plan);
  const first = { amountMinor: 0, dueOn: dayInIndia(useNow(MINUTE)) };
  const form = useForm({
    schema: FeePlanDetails,
    initial: plan ?? { name: '', instalments: [first], archived: false },
    refusals: { name_taken: 'name' },
    onSubmit: (body) => write(fees.savePlan, { params: { id }, body }).then(onClose),
  });
  const { fields, append, remove } = useFieldArray({ control: form.fields.control, name: 'instalments' });

  function addNextMonth() {
    const { amountMinor, dueOn } = form.fields.getValues('instalments').at(-1) ?? first;
    append({ amountMinor, dueOn: inIst(dueOn).plus({ months: 1 }).toISODate() ?? '' });
  }

  return (
    <FormDialog title={plan ? t.editPlan : t.newPlan} form={form} onClose={onClose}>
      {plan && plan.studentCount > 0 && <Notice text={t.editHint} />}
      <TextField form={form} name="name" label={t.planName} autoFocus={!plan} />
      {fields.map((field, index) => (
        <Row key={field.id} gap="xs">
          <Stack grow>
            <Columns gap="sm">
              <MoneyField
                form={form}
                name={`instalments.${index}.amountMinor`}
                label={t.instalmentAmount(index + 1)}
              />
              <DayField form={form} name={`instalments.${index}.dueOn`} label={t.instalmentDue(index + 1)} />
            </Columns>
          </Stack>
          {fields.length > 1 && (
            <IconButton icon={Trash} label={t.removeInstalment(index + 1)} onPress={() => remove(index)} />
          )}
        </Row>
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t.addInstalment}
        disabled={fields.length >= MAX_INSTALMENTS}
        onPress={addNextMonth}
      />
      {plan && <CheckField form={form} name="archived" label={archive} hint={t.archiveHint} />}
    </FormDialog>
  );
}

export function GivePlanDialog({ plan, onClose }: { plan: FeePlan; onClose: () => void }) {
  const t = useStrings(officeStrings);
  const { student } = useStrings(feeStrings);
  const { write } = useAccount();
  const { toast } = useFeedback();
  const students = useSearch(accounts.list, { query: { role: 'student' } });
  const [chosen, setChosen] = useState<Named[]>([]);
  const form = useForm({
    schema: PlanGift,
    initial: { to: 'batch', recipientId: '', concessionMinor: 0, reason: '' },
    refusals: { more_than_balance: 'concessionMinor', plan_already_given: 'recipientId' },
    submitsOnEnter: false,
    async onSubmit(body) {
      toast(t.invoiced((await write(fees.givePlan, { params: { id: plan.id }, body })).invoicedStudents));
      onClose();
    },
  });
  const recipient = useField<z.infer<typeof PlanGift>, string>({ form, name: 'recipientId' });
  const [to, concession] = useWatch({ control: form.fields.control, name: ['to', 'concessionMinor'] });

  function choose(picked: Named[]) {
    setChosen(picked);
    recipient.change(picked[0]?.id ?? '');
  }
  function giveTo(kind: typeof to) {
    form.fields.setValue('to', kind);
    choose([]);
  }

  return (
    <FormDialog title={t.giveNamed(plan.name)} action={t.issue} form={form} onClose={onClose}>
      <Field label={t.giveTo} hint={t.recipientHints[to]}>
        <Chips label={t.giveTo} choices={t.recipients} value={to} onChange={giveTo} />
      </Field>
      {to === 'batch' ? (
        <BatchField form={form} name="recipientId" />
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
      <MoneyField form={form} name="concessionMinor" label={t.concession} hint={t.concessionHint} />
      {concession !== 0 && <TextField form={form} name="reason" label={t.reason} hint={t.reasonHint} />}
    </FormDialog>
  );
}
