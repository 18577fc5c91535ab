import {
  type KeyedQuestion,
  keysOf,
  optionsIn,
  type Question,
  spellKeysWith,
  spellResponse,
  type StudentResponse,
} from '@online-classes/contract';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts } from '../../../core/i18n/format';
import { Stack, Text } from '../../../ui';
import { RichText } from '../text/RichText';
import { Option } from './Option';
import { QuestionPictures } from './QuestionPictures';
import { questionStrings } from './strings';

export const Stem = ({ question }: { question: Question }) => (
  <>
    <RichText text={question.text} variant="reading" />
    <QuestionPictures pictures={question.pictures} />
  </>
);

interface Props {
  question: KeyedQuestion;
  response?: StudentResponse | null;
  /** A note under each option. */
  notes?: string[];
}

/** A question with its key and solution. */
export function Solved({ question, response = null, notes = [] }: Props) {
  const t = useStrings(questionStrings);
  const { kind, options, solution, solutionPictures = [] } = question;
  const keys = keysOf(question);
  const spelt = spellKeysWith(t.keyWords, question);
  return (
    <>
      <Stem question={question} />
      <Stack gap="sm">
        {options.map((option, index) => {
          const [isKey, chosen] = [
            keys.some((key) => key.options.includes(index)),
            optionsIn(response).includes(index),
          ];
          const tone = isKey ? 'success' : chosen ? 'danger' : undefined;
          const note = facts(chosen && t.yourAnswer, isKey && t.correctAnswer, notes[index]);
          return (
            <Option key={index} index={index} text={option.text} square={kind === 'multiple'} tone={tone}>
              <QuestionPictures pictures={option.pictures} small />
              {note ? (
                <Text variant="tag" tone={tone}>
                  {note}
                </Text>
              ) : null}
            </Option>
          );
        })}
        {kind === 'numeric' && response && (
          <Text variant="strong">{`${t.yourAnswer}: ${spellResponse(response)}`}</Text>
        )}
        {(kind === 'numeric' || keys.length > 1) && spelt !== '' && (
          <Text variant="strong" tone="success">{`${t.correctAnswer}: ${spelt}`}</Text>
        )}
      </Stack>
      {(solution !== '' || solutionPictures.length > 0) && (
        <Stack gap="xs">
          <Text variant="label" muted>
            {t.solution}
          </Text>
          <RichText text={solution} />
          <QuestionPictures pictures={solutionPictures} />
        </Stack>
      )}
    </>
  );
}
