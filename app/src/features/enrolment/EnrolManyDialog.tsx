import { enrolment, EVERYTHING, Id } from '@online-classes/contract';
import * as z from 'zod';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Text } from '../../ui';
import { FormDialog, useForm } from '../../ui/form';
import { BatchField } from '../batches/BatchPicker';
import { enrolmentStrings } from './strings';

interface Props {
  studentIds: string[];
  /** Given when they are being moved. */
  fromBatchId?: string;
  onDone: () => void;
  onClose: () => void;
}

export function EnrolManyDialog({ onDone, onClose, ...body }: Props) {
  const t = useStrings(enrolmentStrings);
  const { call, refresh } = useAccount();
  const form = useForm({
    schema: z.object({ id: Id }),
    initial: { id: '' },
    async onSubmit(params) {
      await call(enrolment.enrolMany, { params, body });
      await refresh(EVERYTHING);
      onDone();
      onClose();
    },
  });
  const title = (body.fromBatchId ? t.moveMany : t.enrolMany)(body.studentIds.length);
  return (
    <FormDialog title={title} action={title} form={form} onClose={onClose}>
      <BatchField form={form} name="id" />
      <Text variant="caption">{t.invoiceHint}</Text>
    </FormDialog>
  );
}
