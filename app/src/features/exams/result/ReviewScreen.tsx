import { exams, type ReviewedQuestion, SECOND, type Verdict } from '@online-classes/contract';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { timerText } from '../../../core/i18n/calendar';
import { facts, useFormat } from '../../../core/i18n/format';
import { useRead } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import { Badge, Button, Card, Chips, Heading, InParts, Loaded, Row, Screen, Text } from '../../../ui';
import { Solved } from '../question/Solved';
import { examStrings } from '../strings';
import { WithFormulas } from '../text/Formula';
import { Breakdown } from './Breakdown';
import { leftToPractise, PaperButton } from './PracticeScreen';
import { resultStrings } from './strings';

const TONES = {
  correct: 'success',
  partial: 'warning',
  wrong: 'danger',
  unanswered: 'neutral',
  bonus: 'accent',
  dropped: 'neutral',
} as const;

function Reviewed({ question }: { question: ReviewedQuestion & { number: number } }) {
  const t = useStrings(resultStrings);
  const format = useFormat();
  const { number, verdict, earned, seconds } = question;
  const marks = earned !== 0 && (earned > 0 ? '+' : '') + format.number(earned);
  const about = facts(question.subject, question.chapter, seconds > 0 && t.took(timerText(seconds * SECOND)));
  return (
    <Card>
      <Row justify="between">
        <Heading variant="strong">{useStrings(examStrings).question(number)}</Heading>
        <Badge tone={TONES[verdict]} label={facts(t.verdicts[verdict], marks)} />
      </Row>
      {about ? <Text variant="caption">{about}</Text> : null}
      <Solved question={question} response={question.response} />
    </Card>
  );
}

function Questions({ questions }: { questions: ReviewedQuestion[] }) {
  const t = useStrings(resultStrings);
  const [wanted, setWanted] = useState('all');
  const present = pickBy(t.verdicts, (_, each: Verdict) => questions.some(({ verdict }) => verdict === each));
  const show = wanted in present ? wanted : 'all';
  const shown = questions
    .map((question, index) => ({ ...question, number: index + 1 }))
    .filter(({ verdict }) => show === 'all' || verdict === show);
  return (
    <>
      <Chips<string> label={t.show} choices={{ all: t.all, ...present }} value={show} onChange={setWanted} />
      <InParts key={show} items={shown}>
        {(question) => <Reviewed key={question.id} question={question} />}
      </InParts>
    </>
  );
}

export function ReviewScreen({ id }: { id: string }) {
  const t = useStrings(resultStrings);
  const go = useGo();
  const review = useRead(exams.review, { params: { id } });
  const left = leftToPractise(review.data?.questions ?? []).length;
  return (
    <Screen
      title={t.review}
      subtitle={review.data?.title}
      width="form"
      actions={
        left > 0 && (
          <Button kind="secondary" label={t.practise(left)} onPress={() => go.to('Practice', { id })} />
        )
      }
    >
      <Loaded reading={review}>
        {({ questions, formulas, pdfId, title }) => (
          <WithFormulas formulas={formulas}>
            <Breakdown questions={questions} />
            <PaperButton pdfId={pdfId} title={title} />
            <Questions questions={questions} />
          </WithFormulas>
        )}
      </Loaded>
    </Screen>
  );
}
