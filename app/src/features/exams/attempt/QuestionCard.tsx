import type { Marking, Question, StudentResponse } from '@online-classes/contract';
import { useStrings } from '../../../core/i18n/catalogue';
import { useErrorText } from '../../../core/i18n/errors';
import { facts, useFormat } from '../../../core/i18n/format';
import { Button, Card, Row, space, Text, useFeedback } from '../../../ui';
import { AnswerInput } from '../question/AnswerInput';
import { Stem } from '../question/Solved';
import { attemptStrings } from './strings';

interface Props {
  question: Question & { marking: Marking };
  /** The question itself is in a PDF. */
  inPdf: boolean;
  response: StudentResponse | null;
  marked: boolean;
  onAnswer: (response: StudentResponse | null) => void;
  onToggleMark: () => void;
}

export function QuestionCard({ question, inPdf, response, marked, onAnswer, onToggleMark }: Props) {
  const t = useStrings(attemptStrings);
  const format = useFormat();
  const errorText = useErrorText();
  const { toast } = useFeedback();
  const { negativeMarks, partialMarks = 0 } = question.marking;

  function answer(given: StudentResponse | null) {
    try {
      onAnswer(given);
    } catch (error) {
      // The device's storage is full. The option stays unmarked, and the student must hear why.
      toast(errorText(error));
    }
  }

  return (
    <Card>
      <Text variant="caption">
        {facts(
          t.right(format.number(question.marks)),
          question.kind === 'multiple' && partialMarks > 0 && t.partly(format.number(partialMarks)),
          negativeMarks > 0 && t.wrong(format.number(negativeMarks)),
        )}
      </Text>
      {!inPdf && <Stem question={question} />}
      <AnswerInput question={question} lettersOnly={inPdf} response={response} onAnswer={answer} />
      <Row wrap justify="between" gap="none" style={{ marginHorizontal: -space.md }}>
        <Button kind="quiet" label={marked ? t.unmark : t.mark} onPress={onToggleMark} />
        <Button kind="quiet" label={t.clear} disabled={!response} onPress={() => answer(null)} />
      </Row>
    </Card>
  );
}
