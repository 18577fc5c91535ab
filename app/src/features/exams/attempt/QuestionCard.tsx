import type { Choice, Marking, Question } from '@online-classes/contract';
import { useStrings } from '../../../core/i18n/catalogue';
import { useErrorText } from '../../../core/i18n/errors';
import { facts, useFormat } from '../../../core/i18n/format';
import { Button, Card, Row, Stack, Text, Touchable, useFeedback } from '../../../ui';
import { letterOf, Option } from '../Option';
import { QuestionPictures } from '../QuestionPictures';
import { attemptStrings } from './strings';

interface Props {
  question: Question & { marking: Marking };
  response: Choice | null;
  onAnswer: (response: Choice | null) => void;
}

export function QuestionCard({
  question: { text, pictures, options, marks, marking },
  response,
  onAnswer,
}: Props) {
  const t = useStrings(attemptStrings);
  const format = useFormat();
  const errorText = useErrorText();
  const { toast } = useFeedback();

  function answer(choice: Choice | null) {
    try {
      onAnswer(choice);
    } catch (error) {
      // The device's storage is full. The option stays unmarked, and the student must hear why.
      toast(errorText(error));
    }
  }

  return (
    <Card gap="lg">
      <Text variant="reading">{text}</Text>
      <QuestionPictures pictures={pictures} />
      <Stack role="radiogroup" aria-label={text} gap="sm">
        {options.map((option, index) => {
          const chosen = response?.options.includes(index) ?? false;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={`${letterOf(index)}. ${option.text}`}
              aria-checked={chosen}
              onPress={() => answer({ options: [index] })}
            >
              <Option index={index} text={option.text} tone={chosen ? 'brand' : undefined} />
            </Touchable>
          );
        })}
      </Stack>
      <Row justify="between">
        <Text variant="caption">
          {facts(
            t.right(format.number(marks)),
            marking.negativeMarks > 0 && t.wrong(format.number(marking.negativeMarks)),
          )}
        </Text>
        <Button kind="quiet" label={t.clear} disabled={!response} onPress={() => answer(null)} />
      </Row>
    </Card>
  );
}
