import { assignments, Grade, type SubmissionToGrade } from '@online-classes/contract';
import { useState } from 'react';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, ButtonsFill, Card, Notice, Row, Text, useFeedback, useWide } from '../../../ui';
import { type Draft, DraftKeeper, FormFailure, NumberField, TextField, useForm } from '../../../ui/form';
import { gradingStrings } from './strings';

export interface Verdict {
  marks: number;
  feedback: string;
}

interface Props {
  submission: SubmissionToGrade;
  draft: Draft<Verdict>;
  onDone: () => void;
}

export function GradeForm({ submission, draft, onDone }: Props) {
  const t = useStrings(gradingStrings);
  const { write } = useAccount();
  const { toast } = useFeedback();
  const { id, studentName, maxMarks, marks, feedback } = submission;
  // The pages follow a resubmission by themselves. The verdict follows only once the teacher has noticed.
  const [version, setVersion] = useState(submission.version);

  function finish(message: string) {
    draft.forget();
    toast(message);
    onDone();
  }

  const form = useForm({
    schema: Grade.pick({ feedback: true }).extend({ marks: Grade.shape.marks.max(maxMarks) }),
    initial: draft.restored ?? (marks === null ? { marks: NaN, feedback: '' } : { marks, feedback }),
    async onSubmit(verdict) {
      await write(assignments.grade, { params: { id }, body: { ...verdict, version } });
      finish(t.graded(studentName));
    },
  });

  async function sendBack() {
    const reason = form.fields.getValues('feedback').trim();
    if (!reason) return form.fields.setError('feedback', { message: t.sayWhatToRedo }, { shouldFocus: true });
    if (!(await form.fields.trigger('feedback'))) return;
    await write(assignments.sendBack, { params: { id }, body: { version, feedback: reason } });
    finish(t.returned(studentName));
  }

  return (
    <Card>
      <DraftKeeper form={form} draft={draft} worthKeeping={(typed) => typed.feedback !== ''} />
      {version !== submission.version && (
        <Notice tone="warning" text={t.changed}>
          <Button kind="raised" label={t.seenChange} onPress={() => setVersion(submission.version)} />
        </Notice>
      )}
      {marks === null && feedback !== '' && <Text variant="caption">{t.earlierFeedback(feedback)}</Text>}
      <NumberField form={form} name="marks" label={t.marks(maxMarks)} autoFocus={useWide()} />
      <TextField form={form} name="feedback" label={t.feedback} multiline />
      <FormFailure form={form} />
      <Row wrap gap="sm">
        <ButtonsFill value>
          <Button label={t.saveAndNext} onPress={form.submit} />
          <Button kind="quiet" label={t.sendBack} onPress={sendBack} />
        </ButtonsFill>
      </Row>
    </Card>
  );
}
