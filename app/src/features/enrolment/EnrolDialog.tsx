import { enrolment, EVERYTHING, Id, type User } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFeedback } from '../../ui';
import { CodeField, FormDialog, useForm } from '../../ui/form';
import { accountStrings } from '../accounts/strings';
import { BatchField } from '../batches/BatchPicker';
import { enrolmentStrings } from './strings';

const Enrolling = enrolment.enrol.body.extend({ batchId: Id });

/** Asks for whichever of the student and the batch is not given. */
export function EnrolDialog({
  student,
  batchId,
  onClose,
}: {
  student?: User;
  batchId?: string;
  onClose: () => void;
}) {
  const t = useStrings(enrolmentStrings);
  const { enrolmentCode } = useStrings(accountStrings);
  const { call, refresh } = useAccount();
  const { toast } = useFeedback();
  const form = useForm({
    schema: Enrolling,
    initial: { code: student?.enrolmentCode ?? '', batchId: batchId ?? '' },
    refusals: student ? {} : { unknown_code: 'code' },
    async onSubmit({ batchId: id, code }) {
      const { name } = await call(enrolment.enrol, { params: { id }, body: { code } });
      await refresh(EVERYTHING);
      toast(t.enrolled(name));
      onClose();
    },
  });
  return (
    <FormDialog
      title={student ? t.enrolNamed(student.name) : t.enrolByCode}
      action={t.enrol}
      form={form}
      onClose={onClose}
    >
      {!student && <CodeField form={form} name="code" label={enrolmentCode} hint={t.codeHint} autoFocus />}
      {!batchId && <BatchField form={form} name="batchId" />}
    </FormDialog>
  );
}
