import { accounts, type Batch, BatchDetails, batches } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages, useSearch } from '../../core/queries';
import { Notice } from '../../ui';
import { CheckField, FormDialog, MultiPickerField, TextField, useForm, useIdOf } from '../../ui/form';
import { batchStrings } from './strings';

export function BatchDialog({
  courseId,
  batch,
  onClose,
}: {
  courseId: string;
  batch?: Batch;
  onClose: () => void;
}) {
  const t = useStrings(batchStrings);
  const { write } = useAccount();
  const staff = useSearch(accounts.list, { query: { role: 'staff' } });
  const awaited = usePages(accounts.waitingGrants, { query: {} }).data?.map(({ email }) => email) ?? [];
  const id = useIdOf(batch);
  const { name = '', teachers = [], archived = false } = batch ?? {};
  const form = useForm({
    schema: BatchDetails,
    initial: { courseId, name, archived, teacherIds: teachers.map((teacher) => teacher.id) },
    refusals: { name_taken: 'name' },
    onSubmit: (body) => write(batches.save, { params: { id }, body }).then(onClose),
  });
  return (
    <FormDialog title={batch ? t.editBatch : t.newBatch} form={form} onClose={onClose}>
      <TextField form={form} name="name" label={t.batchName} autoFocus={!batch} />
      <MultiPickerField
        form={form}
        name="teacherIds"
        label={t.teachers}
        hint={t.teachersHint}
        options={staff}
        initial={teachers}
        captionOf={({ email }) => email ?? undefined}
      />
      {awaited.length > 0 && <Notice text={t.notSignedIn(awaited.join(', '))} />}
      {batch && <CheckField form={form} name="archived" label={t.archive} hint={t.archiveBatchHint} />}
    </FormDialog>
  );
}
