import { exams, type ReviewedQuestion, type Verdict } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, useFormat } from '../../../core/i18n/format';
import { useRead } from '../../../core/queries';
import {
  Badge,
  Card,
  Chips,
  EmptyLine,
  Heading,
  InParts,
  Loaded,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../ui';
import { Option } from '../Option';
import { QuestionPictures } from '../QuestionPictures';
import { examStrings } from '../strings';
import { resultStrings } from './strings';

const TONES = { correct: 'success', wrong: 'danger', unanswered: 'neutral' } as const;

function Reviewed({
  question: { number, text, pictures, options, key, response, verdict, earned, solution },
}: {
  question: ReviewedQuestion & { number: number };
}) {
  const t = useStrings(resultStrings);
  const format = useFormat();
  const marks = earned !== 0 && (earned > 0 ? '+' : '') + format.number(earned);
  return (
    <Card>
      <Row justify="between">
        <Heading variant="strong">{useStrings(examStrings).question(number)}</Heading>
        <Badge tone={TONES[verdict]} label={facts(t.verdicts[verdict], marks)} />
      </Row>
      <Text variant="reading">{text}</Text>
      <QuestionPictures pictures={pictures} />
      <Stack gap="sm">
        {options.map((option, index) => {
          const [isKey, chosen] = [key.options.includes(index), response?.options.includes(index)];
          const tone = isKey ? 'success' : chosen ? 'danger' : undefined;
          return (
            <Option key={index} index={index} text={option.text} tone={tone}>
              {tone && (
                <Text variant="tag" tone={tone}>
                  {facts(chosen && t.yourAnswer, isKey && t.correctAnswer)}
                </Text>
              )}
            </Option>
          );
        })}
      </Stack>
      {solution ? (
        <Stack gap="none">
          <Text variant="label" muted>
            {t.solution}
          </Text>
          <Text>{solution}</Text>
        </Stack>
      ) : null}
    </Card>
  );
}

export function ReviewScreen({ id }: { id: string }) {
  const t = useStrings(resultStrings);
  const [show, setShow] = useState<Verdict | 'all'>('all');
  return (
    <Screen title={t.review} width="form">
      <Loaded reading={useRead(exams.review, { params: { id } })}>
        {({ questions }) => {
          const shown = questions
            .map((question, index) => ({ ...question, number: index + 1 }))
            .filter(({ verdict }) => show === 'all' || verdict === show);
          return (
            <>
              <Chips label={t.show} choices={{ all: t.all, ...t.verdicts }} value={show} onChange={setShow} />
              {shown.length === 0 && <EmptyLine text={t.noneOfThese} />}
              <InParts key={show} items={shown}>
                {(question) => <Reviewed key={question.id} question={question} />}
              </InParts>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
