import { MINUTE, plus, type SubmissionToGrade } from '@online-classes/contract';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, useFormat } from '../../../core/i18n/format';
import { Badge, Card, Heading, Row, Stack, Text, useWide } from '../../../ui';
import { Attachments } from '../../files/Attachments';
import { PdfReader } from '../../files/PdfReader';
import { LateBadge } from '../Standing';
import { assignmentStrings } from '../strings';
import { gradingStrings } from './strings';

/** One student's work, large enough to read without opening anything. */
export function Pages({ submission }: { submission: SubmissionToGrade }) {
  const t = useStrings(gradingStrings);
  const { submittedAt: submitted } = useStrings(assignmentStrings);
  const format = useFormat();
  const wide = useWide();
  const { height } = useWindowDimensions();
  const { studentName, title, submittedAt, pressedAt, late, version, files } = submission;
  const wasHeldUp = plus(pressedAt, MINUTE) < submittedAt;
  // On a phone, a PDF that scrolls inside a screen that scrolls is unusable, so it opens on its own screen.
  const inline = files.filter(({ kind }) => wide && kind === 'pdf');

  return (
    <Stack>
      <Stack gap="none">
        <Row wrap gap="sm">
          <Heading>{studentName}</Heading>
          {late && <LateBadge />}
          {version > 1 && <Badge tone="accent" label={t.resubmitted} />}
        </Row>
        <Text variant="caption">
          {facts(
            title,
            submitted(format.when(submittedAt)),
            (wasHeldUp || late) && t.pressedAt(format.when(pressedAt)),
          )}
        </Text>
      </Stack>
      <Attachments files={files.filter((file) => !inline.includes(file))} maxHeight={1200} />
      {inline.map((file) => (
        <Card key={file.id} padding="none" style={{ height: 0.8 * height }}>
          <PdfReader file={file} title={file.name} />
        </Card>
      ))}
    </Stack>
  );
}
