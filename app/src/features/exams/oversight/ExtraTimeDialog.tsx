import { exams, type RankedStudent } from '@online-classes/contract';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { FormDialog, NumberField, useForm } from '../../../ui/form';
import { oversightStrings } from './strings';

export function ExtraTimeDialog({
  examId,
  student,
  onClose,
}: {
  examId: string;
  student: RankedStudent;
  onClose: () => void;
}) {
  const t = useStrings(oversightStrings);
  const { write } = useAccount();
  const form = useForm({
    schema: exams.giveExtraTime.body,
    initial: { minutes: student.extraMin || NaN },
    async onSubmit(body) {
      await write(exams.giveExtraTime, { params: { id: examId, studentId: student.id }, body });
      onClose();
    },
  });
  return (
    <FormDialog title={t.extraTimeFor(student.name)} form={form} onClose={onClose}>
      <NumberField
        form={form}
        name="minutes"
        label={t.extraMinutes}
        hint={t.extraHint}
        inputMode="numeric"
        autoFocus
      />
    </FormDialog>
  );
}
