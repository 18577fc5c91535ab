import { type Exam, exams, type Result } from '@online-classes/contract';
import { View } from 'react-native';
import { useOnline } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useFormat } from '../../../core/i18n/format';
import { useRead } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  Heading,
  Kites,
  Loaded,
  Notice,
  paper,
  radius,
  RefusedNotice,
  Row,
  Screen,
  Spinner,
  Stack,
  Stat,
  Text,
  useColors,
} from '../../../ui';
import { notificationWording } from '../../notifications/wording';
import { useAnswers } from '../attempt/answerQueue';
import { SaveStatus } from '../attempt/Status';
import { attemptStrings } from '../attempt/strings';
import { examStrings } from '../strings';
import { resultStrings } from './strings';

type Figures = NonNullable<Result['figures']>;

function Bar({ label, value, max, color }: { label: string; value: number; max: number; color: string }) {
  const shown = useFormat().number(value);
  const track = { height: 12, borderRadius: radius.pill };
  return (
    <Stack accessible role="group" aria-label={`${label}: ${shown}`} gap="xs">
      <Row justify="between">
        <Text>{label}</Text>
        <Text variant="strong">{shown}</Text>
      </Row>
      <View style={[track, { backgroundColor: useColors().sunken }]}>
        <View style={[track, { width: `${(100 * value) / max}%`, backgroundColor: color }]} />
      </View>
    </Stack>
  );
}

function Scorecard({
  exam,
  figures: { score, rank, outOf, overall, comparison, ...counts },
}: {
  exam: Exam;
  figures: Figures;
}) {
  const t = useStrings(resultStrings);
  const format = useFormat();
  const { groupName } = comparison;
  const outOfMax = t.outOf(format.number(exam.maxScore));
  return (
    <Columns gap="lg">
      <Stack gap="lg">
        <Card tone="accent">
          <Row>
            <Stack grow gap="xs">
              <Row
                accessible
                role="group"
                aria-label={`${t.score}: ${format.number(score)} ${outOfMax}`}
                wrap
                gap="sm"
                style={{ alignItems: 'baseline' }}
              >
                <Text variant="display">{format.number(score)}</Text>
                <Text muted>{outOfMax}</Text>
              </Row>
              <Heading tone="brand">{t.rank(rank, outOf)}</Heading>
              <Text variant="caption">{exam.released ? t.final : t.provisional}</Text>
              {overall && <Text variant="strong">{t.overall(overall.rank, overall.outOf)}</Text>}
            </Stack>
            <Kites size={104} />
          </Row>
        </Card>
        {!exam.onPaper && (
          <Row wrap gap="sm">
            <Stat
              roomy={counts.partial > 0}
              tone="success"
              label={t.verdicts.correct}
              value={String(counts.correct)}
            />
            {counts.partial > 0 && (
              <Stat roomy tone="warning" label={t.verdicts.partial} value={String(counts.partial)} />
            )}
            <Stat
              roomy={counts.partial > 0}
              tone="danger"
              label={t.verdicts.wrong}
              value={String(counts.wrong)}
            />
            <Stat
              roomy={counts.partial > 0}
              tone="neutral"
              label={t.verdicts.unanswered}
              value={String(counts.unanswered)}
            />
          </Row>
        )}
      </Stack>
      <Card>
        <Heading>{groupName ? t.withGroup(groupName) : t.withBatch}</Heading>
        {!groupName && <Text variant="caption">{t.noGroup}</Text>}
        <Bar label={t.you} value={score} max={exam.maxScore} color={paper.magenta} />
        <Bar
          label={groupName ? t.groupAverage : t.batchAverage}
          value={comparison.average}
          max={exam.maxScore}
          color={paper.turquoise}
        />
        <Bar label={t.top} value={comparison.top} max={exam.maxScore} color={paper.marigold} />
        <Text variant="label">{t.percentile(format.number(comparison.percentile), comparison.sat)}</Text>
      </Card>
    </Columns>
  );
}

function Outcome({ exam, attemptId }: { exam: Exam; attemptId: string }) {
  const t = useStrings(resultStrings);
  const { why } = useStrings(notificationWording).exam;
  const { onPaper } = useStrings(examStrings);
  const format = useFormat();
  return (
    <Loaded reading={useRead(exams.result, { params: { id: attemptId } }, { staleTime: 0 })}>
      {({ figures, lateDeliveries, state, submittedAt }) => (
        <>
          {figures ? (
            <Scorecard exam={exam} figures={figures} />
          ) : (
            <EmptyState title={t.held} detail={t.heldDetail} />
          )}
          {exam.rescorings.map((rescoring, index) => (
            <Notice key={index} text={t.rescored(why(rescoring))} />
          ))}
          {lateDeliveries.map(({ id, status, inTime, tooLate }) => (
            <Stack key={id}>
              {inTime > 0 && (
                <Notice tone={status === 'counted' ? 'success' : 'warning'} text={t.late[status](inTime)} />
              )}
              {tooLate > 0 && <Notice tone="warning" text={t.tooLate(tooLate)} />}
            </Stack>
          ))}
          <Stack gap="xs">
            <Text variant="caption" centred>
              {exam.onPaper
                ? onPaper
                : (state === 'submitted' ? t.submitted : t.autoSubmitted)(format.when(submittedAt))}
            </Text>
            {figures && !exam.released && (
              <Text variant="caption" centred>
                {t.reviewLater}
              </Text>
            )}
          </Stack>
        </>
      )}
    </Loaded>
  );
}

export function ResultPage({ exam }: { exam: Exam }) {
  const t = useStrings(resultStrings);
  const { refused } = useStrings(attemptStrings);
  const go = useGo();
  const online = useOnline();
  const { entries, unconfirmed } = useAnswers(exam.id);
  const attemptId = exam.attempt?.state === 'in_progress' ? undefined : exam.attempt?.id;
  // A score that this device's own answers are about to change would only alarm.
  const settled = attemptId && entries.every(({ refusal }) => refusal);

  return (
    <Screen
      title={exam.title}
      subtitle={t.result}
      actions={
        settled &&
        exam.released &&
        !exam.onPaper && <Button label={t.review} onPress={() => go.to('Review', { id: attemptId })} />
      }
    >
      <RefusedNotice entries={entries} lead={refused} />
      {settled ? (
        <Outcome exam={exam} attemptId={attemptId} />
      ) : online ? (
        <Spinner />
      ) : (
        <EmptyState title={t.sending} detail={t.sendingDetail}>
          <SaveStatus unconfirmed={unconfirmed} />
        </EmptyState>
      )}
    </Screen>
  );
}
