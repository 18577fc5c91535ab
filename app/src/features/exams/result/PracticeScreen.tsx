import {
  exams,
  needsPractice,
  type ReplyOf,
  type ReviewedQuestion,
  type StudentResponse,
} from '@online-classes/contract';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useRead } from '../../../core/queries';
import { useGo } from '../../../core/routes';
import { Badge, Button, Card, EmptyState, Heading, LoadedScreen, Notice, Screen } from '../../../ui';
import { AnswerInput } from '../question/AnswerInput';
import { Solved, Stem } from '../question/Solved';
import { examStrings } from '../strings';
import { WithFormulas } from '../text/Formula';
import { resultStrings } from './strings';

export const leftToPractise = (questions: ReviewedQuestion[]) =>
  questions.filter((question) => needsPractice(question) && !question.mastered);

export function PaperButton({ pdfId, title }: { pdfId: string | null; title: string }) {
  const t = useStrings(resultStrings);
  const go = useGo();
  return pdfId ? (
    <Button
      kind="secondary"
      icon={FileText}
      label={t.openPaper}
      onPress={() => go.to('File', { id: pdfId, title })}
    />
  ) : null;
}

/** A question that is missed again goes to the back of the line. */
function Practice({
  id,
  review: { title, questions, formulas, pdfId },
}: {
  id: string;
  review: ReplyOf<typeof exams.review>;
}) {
  const t = useStrings(resultStrings);
  const { question: numbered } = useStrings(examStrings);
  const { call, refresh } = useAccount();
  const [line, setLine] = useState(() => leftToPractise(questions));
  const [response, setResponse] = useState<StudentResponse | null>(null);
  const [right, setRight] = useState<boolean>();
  // Once, on leaving, since it reads the whole paper again.
  useEffect(() => () => void refresh(exams), [refresh]);

  const [question, ...rest] = line;
  if (!question)
    return (
      <Screen title={t.practice} subtitle={title} width="form">
        <EmptyState {...t.allPractised} />
      </Screen>
    );

  const check = async () => {
    if (response)
      setRight(
        (await call(exams.practise, { params: { id }, body: { questionId: question.id, response } })).right,
      );
  };
  const moveOn = () => {
    setLine(right ? rest : [...rest, question]);
    setResponse(null);
    setRight(undefined);
  };
  const footer =
    right === undefined ? (
      <>
        <Button kind="neutral" label={t.skip} disabled={rest.length === 0} onPress={moveOn} />
        <Button label={t.check} disabled={!response} onPress={check} />
      </>
    ) : (
      <Button label={t.carryOn} onPress={moveOn} />
    );

  return (
    <Screen
      title={t.practice}
      subtitle={title}
      width="form"
      status={<Badge tone="accent" label={t.left(right ? rest.length : line.length)} />}
      footer={footer}
      page={`${question.id}/${String(right)}`}
    >
      {right !== undefined && (
        <Notice tone={right ? 'success' : 'warning'} text={right ? t.nowRight : t.stillWrong} />
      )}
      <PaperButton pdfId={pdfId} title={title} />
      <WithFormulas formulas={formulas}>
        <Card>
          <Heading variant="strong">
            {numbered(questions.findIndex((each) => each.id === question.id) + 1)}
          </Heading>
          {right === undefined ? (
            <>
              <Stem question={question} />
              <AnswerInput key={question.id} question={question} response={response} onAnswer={setResponse} />
            </>
          ) : (
            <Solved question={question} response={response} />
          )}
        </Card>
      </WithFormulas>
    </Screen>
  );
}

export const PracticeScreen = ({ id }: { id: string }) => (
  <LoadedScreen
    title={useStrings(resultStrings).practice}
    reading={useRead(exams.review, { params: { id } })}
  >
    {(review) => <Practice id={id} review={review} />}
  </LoadedScreen>
);
