import {
  type Assignment,
  MAX_SUBMISSION_FILES,
  MINUTE,
  type Submission,
  toInstant,
} from '@online-classes/contract';
import { useState } from 'react';
import { useAccount, useFromClock } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useFormat } from '../../core/i18n/format';
import { useQueued } from '../../core/queries';
import type { LocalFile } from '../../fileCapabilities';
import { Button, Card, Notice, Screen, Section, Text, useFeedback } from '../../ui';
import { Attachments } from '../files/Attachments';
import { FilePicker } from '../files/FilePicker';
import { QueuedFiles, QueuedStatus } from '../files/QueuedFiles';
import { useAskBeforeLeaving } from '../files/useAskBeforeLeaving';
import { Brief } from './Brief';
import { laneOf, queuedSubmissions } from './queue';
import { assignmentStrings } from './strings';

function Verdict({
  submission: { state, marks, feedback },
  maxMarks,
}: {
  submission: Submission;
  maxMarks: number;
}) {
  const t = useStrings(assignmentStrings);
  const format = useFormat();
  if (state === 'submitted') return null;
  const tone = marks === null ? 'warning' : 'success';
  return (
    <Card tone={tone} gap="xs">
      <Text variant={marks === null ? 'heading' : 'display'} tone={tone}>
        {marks === null ? t.redo : t.outOf(format.number(marks), maxMarks)}
      </Text>
      {feedback ? (
        <>
          <Text variant="label" tone={tone}>
            {t.feedback}
          </Text>
          <Text selectable>{feedback}</Text>
        </>
      ) : null}
    </Card>
  );
}

export function StudentPage({ assignment }: { assignment: Assignment }) {
  const t = useStrings(assignmentStrings);
  const format = useFormat();
  const { cancel } = useStrings(commonStrings);
  const { outbox, clock } = useAccount();
  const { toast } = useFeedback();
  const { id, submission, dueAt } = assignment;
  const queued = useQueued(queuedSubmissions, laneOf(id));
  const overdue = useFromClock(MINUTE, (now) => now > Date.parse(dueAt));
  const [files, setFiles] = useState<LocalFile[]>([]);
  const [preparing, setPreparing] = useState(false);
  const [replacing, setReplacing] = useState(false);
  useAskBeforeLeaving(files.length > 0, 'unsent');

  const unsent = queued.at(-1);
  const isOpen = submission?.state !== 'graded';
  const gathering = isOpen && (replacing || (!unsent && submission?.state !== 'submitted'));

  async function submit() {
    if (files.length === 0) return toast(t.addWorkFirst);
    await outbox.addWithFiles(
      queuedSubmissions,
      laneOf(id),
      { assignmentId: id, pressedAt: toInstant(clock.now()) },
      files,
    );
    // Earlier work that is still unsent has been replaced, and a retry of it would undo this.
    outbox.discard(queued);
    setFiles([]);
    setReplacing(false);
  }

  const action = gathering ? (
    <>
      {replacing && files.length === 0 && (
        <Button kind="quiet" label={cancel} disabled={preparing} onPress={() => setReplacing(false)} />
      )}
      <Button label={t.submit} disabled={preparing} onPress={submit} />
    </>
  ) : (
    <Button kind="secondary" label={t.replaceWork} onPress={() => setReplacing(true)} />
  );

  return (
    <Screen title={assignment.title} subtitle={assignment.batchName} width="form" footer={isOpen && action}>
      {submission && <Verdict submission={submission} maxMarks={assignment.maxMarks} />}
      <Brief assignment={assignment} />
      {gathering && (
        <Section title={t.handIn}>
          <Card>
            <Text muted>{submission || unsent ? `${t.limits} ${t.replaceHint}` : t.limits}</Text>
            <FilePicker
              purpose="submission"
              takesPaste
              max={MAX_SUBMISSION_FILES}
              files={files}
              setFiles={setFiles}
              onPreparing={setPreparing}
            />
            {overdue && <Notice text={t.willBeLate} />}
          </Card>
        </Section>
      )}
      {(unsent ?? submission) && (
        <Section title={t.yourWork}>
          {unsent && (
            <Card>
              <QueuedStatus entry={unsent} lead={t.notSent} />
              <QueuedFiles entry={unsent} />
            </Card>
          )}
          {submission && (
            <Card>
              <Text muted>{t.submittedAt(format.when(submission.submittedAt))}</Text>
              <Attachments files={submission.files} maxHeight={120} />
            </Card>
          )}
        </Section>
      )}
    </Screen>
  );
}
