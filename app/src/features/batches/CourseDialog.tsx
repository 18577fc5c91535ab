import { batches, type Course, CourseDetails } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { CheckField, FormDialog, ParsedField, TextField, useForm, useIdOf } from '../../ui/form';
import { batchStrings } from './strings';

const splitSubjects = (text: string) =>
  text
    .split(/[,;\n]/)
    .map((subject) => subject.trim())
    .filter(Boolean);

export function CourseDialog({ course, onClose }: { course?: Course; onClose: () => void }) {
  const t = useStrings(batchStrings);
  const { write } = useAccount();
  const id = useIdOf(course);
  const form = useForm({
    schema: CourseDetails,
    initial: course ?? { title: '', description: '', subjects: [], archived: false },
    refusals: { name_taken: 'title' },
    onSubmit: (body) => write(batches.saveCourse, { params: { id }, body }).then(onClose),
  });
  return (
    <FormDialog title={course ? t.editCourse : t.newCourse} form={form} onClose={onClose}>
      <TextField form={form} name="title" label={t.courseTitle} autoFocus={!course} />
      <ParsedField
        form={form}
        name="subjects"
        label={t.subjects}
        hint={t.subjectsHint}
        fromText={splitSubjects}
        toText={(subjects) => subjects.join(', ')}
      />
      <TextField form={form} name="description" label={t.description} multiline />
      {course && <CheckField form={form} name="archived" label={t.archive} hint={t.archiveCourseHint} />}
    </FormDialog>
  );
}
