import { type ReviewedQuestion, SECOND, sumMarks } from '@online-classes/contract';
import { sumBy, uniq } from 'es-toolkit';
import { useStrings } from '../../../core/i18n/catalogue';
import { timerText } from '../../../core/i18n/calendar';
import { facts, useFormat } from '../../../core/i18n/format';
import { Card, Heading, Row, Stack, Stat, Text } from '../../../ui';
import { resultStrings } from './strings';

function figuresOf(questions: ReviewedQuestion[]) {
  const countOf = (...verdicts: string[]) =>
    questions.filter(({ verdict }) => verdicts.includes(verdict)).length;
  const [correct, attempted] = [countOf('correct'), countOf('correct', 'partial', 'wrong')];
  return {
    correct,
    attempted,
    skipped: countOf('unanswered'),
    accuracy: attempted > 0 ? `${Math.round((100 * correct) / attempted)}%` : '–',
    ms: sumBy(questions, ({ seconds }) => seconds) * SECOND,
    lost: sumMarks(questions.map(({ earned }) => Math.max(0, -earned))),
  };
}

function Part({ name, questions, whole }: { name: string; questions: ReviewedQuestion[]; whole?: boolean }) {
  const t = useStrings(resultStrings);
  const format = useFormat();
  const { correct, attempted, skipped, accuracy, ms, lost } = figuresOf(questions);
  const variant = whole ? 'heading' : 'body';
  return (
    <Stack gap="none">
      <Row justify="between">
        {whole ? <Heading>{name}</Heading> : <Text>{name}</Text>}
        <Text variant={variant} tone="accent" style={{ flexShrink: 0 }}>
          {accuracy}
        </Text>
      </Row>
      <Text variant="caption">
        {facts(
          attempted > 0 && t.rightOf(correct, attempted),
          skipped > 0 && t.skipped(skipped),
          lost > 0 && t.lost(format.number(lost)),
          ms > 0 && t.took(timerText(ms)),
        )}
      </Text>
    </Stack>
  );
}

const groupedBy = (field: 'subject' | 'chapter', questions: ReviewedQuestion[]) =>
  uniq(questions.map((question) => question[field])).map(
    (name) => [name ?? '', questions.filter((question) => question[field] === name)] as const,
  );

/** Accuracy is the share of attempted questions that were wholly right. */
export function Breakdown({ questions }: { questions: ReviewedQuestion[] }) {
  const t = useStrings(resultStrings);
  const format = useFormat();
  const { accuracy, ms, lost } = figuresOf(questions);
  const labelled = questions.some(({ subject = '', chapter = '' }) => subject + chapter !== '');
  return (
    <>
      <Row wrap gap="sm" style={{ alignItems: 'stretch' }}>
        <Stat label={t.accuracy} value={accuracy} />
        {ms > 0 && <Stat label={t.time} value={timerText(ms)} />}
        <Stat tone={lost > 0 ? 'danger' : undefined} label={t.lostToNegatives} value={format.number(lost)} />
      </Row>
      {labelled &&
        groupedBy('subject', questions).map(([subject, own]) => (
          <Card key={subject}>
            <Part whole name={subject || t.other} questions={own} />
            {own.some(({ chapter }) => chapter) &&
              groupedBy('chapter', own).map(([chapter, some]) => (
                <Part key={chapter} name={chapter || t.other} questions={some} />
              ))}
          </Card>
        ))}
    </>
  );
}
