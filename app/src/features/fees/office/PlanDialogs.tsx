import {
  dayInIndia,
  type FeePlan,
  FeePlanDetails,
  fees,
  MAX_INSTALMENTS,
  MINUTE,
} from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { useAccount, useNow } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { inIst } from '../../../core/i18n/calendar';
import { Button, Columns, IconButton, Notice, Row, Stack } from '../../../ui';
import { CheckField, DayField, FormDialog, MoneyField, TextField, useForm, useIdOf } from '../../../ui/form';
import { batchStrings } from '../../batches/strings';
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
