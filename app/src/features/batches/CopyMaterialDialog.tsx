import { type Course, study } from '@online-classes/contract';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { Chips, useFeedback } from '../../ui';
import { FormDialog, type Named, useField, useForm } from '../../ui/form';
import { CoursePicker } from './CoursePicker';
import { batchStrings } from './strings';

export function CopyMaterialDialog({ course, onClose }: { course: Course; onClose: () => void }) {
  const t = useStrings(batchStrings);
  const { write } = useAccount();
  const { toast } = useFeedback();
  const [show, setShow] = useState<keyof typeof t.shown>('active');
  const [source, setSource] = useState<Named>();
  const form = useForm({
    schema: study.copyCourse.body,
    initial: { fromCourseId: '' },
    async onSubmit(body) {
      toast(t.copied((await write(study.copyCourse, { params: { id: course.id }, body })).copied));
      onClose();
    },
  });
  const { change, error } = useField<{ fromCourseId: string }, string>({ form, name: 'fromCourseId' });

  function choose(picked: Named | undefined) {
    setSource(picked);
    change(picked?.id ?? '');
  }

  return (
    <FormDialog title={t.copyInto(course.title)} action={t.copyMaterial} form={form} onClose={onClose}>
      <Chips label={t.show} choices={t.shown} value={show} onChange={setShow} />
      <CoursePicker
        label={t.copyFrom}
        hint={t.copyHint}
        error={error}
        show={show}
        chosen={source}
        onChange={choose}
      />
    </FormDialog>
  );
}
