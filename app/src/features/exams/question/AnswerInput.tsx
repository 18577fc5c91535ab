import {
  letterOf,
  optionsIn,
  parseNumber,
  type Question,
  spellResponse,
  type StudentResponse,
} from '@online-classes/contract';
import { xor } from 'es-toolkit';
import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Input, radius, Row, Stack, Text, Touchable, useArrowKeys } from '../../../ui';
import { Option } from './Option';
import { QuestionPictures } from './QuestionPictures';
import { questionStrings } from './strings';

interface Props {
  response: StudentResponse | null;
  onAnswer: (response: StudentResponse | null) => void;
}

function NumberInput({ response, onAnswer }: Props) {
  const t = useStrings(questionStrings);
  const [typed, setTyped] = useState('');
  const saved = response ? spellResponse(response) : '';
  // What is shown always means what is saved, also after Clear Response or an answer from another device.
  const text = String(parseNumber(typed) ?? '') === saved ? typed : saved;
  const invalid = !response && !/^\s*-?\.?$/.test(text);

  function change(next: string) {
    const value = parseNumber(next);
    setTyped(next);
    if (String(value ?? '') !== saved) onAnswer(value === undefined ? null : { value });
  }

  return (
    <Stack gap="xs">
      <Text variant="label">{t.yourAnswer}</Text>
      <Row gap="sm">
        <Stack grow>
          <Input
            aria-label={t.yourAnswer}
            inputMode="decimal"
            maxLength={20}
            value={text}
            invalid={invalid}
            onChangeText={change}
          />
        </Stack>
        {/* Many phones' number pads have no minus. */}
        <Button
          kind="neutral"
          icon={Diff}
          iconOnly
          label={t.changeSign}
          onPress={() => change(text.startsWith('-') ? text.slice(1) : `-${text}`)}
        />
      </Row>
      {invalid && (
        <Text role="alert" variant="label" tone="danger">
          {t.notANumber}
        </Text>
      )}
    </Stack>
  );
}

/** With `lettersOnly`, the options are a row of an answer grid. */
export function AnswerInput({
  question: { id, kind, options },
  lettersOnly,
  ...props
}: Props & { question: Question; lettersOnly?: boolean }) {
  const t = useStrings(questionStrings);
  const chosen = optionsIn(props.response);
  const arrowKeys = useArrowKeys();
  if (kind === 'numeric') return <NumberInput key={id} {...props} />;
  const several = kind === 'multiple';
  const Group = lettersOnly ? Row : Stack;

  function choose(index: number) {
    const next = several ? xor(chosen, [index]).sort() : [index];
    props.onAnswer(next.length > 0 ? { options: next } : null);
  }

  return (
    <Stack gap="sm">
      {several && <Text variant="label">{t.choose.multiple}</Text>}
      <Group
        role={several ? 'group' : 'radiogroup'}
        aria-label={t.choose[kind]}
        gap="sm"
        style={lettersOnly && { flexWrap: 'wrap' }}
      >
        {options.map(({ text, pictures }, index) => (
          <Stack key={index} gap="xs">
            <Touchable
              role={several ? 'checkbox' : 'radio'}
              {...arrowKeys(index)}
              aria-label={`${letterOf(index)}. ${text}`}
              aria-checked={chosen.includes(index)}
              onPress={() => choose(index)}
              // The option's own border would cover a focus ring that lay inside it.
              style={{ borderRadius: radius.tile, outlineOffset: 2 }}
            >
              <Option
                index={index}
                text={lettersOnly ? undefined : text}
                square={several}
                tone={chosen.includes(index) ? 'brand' : undefined}
              >
                {!text && <Text muted>{t.figureBelow}</Text>}
              </Option>
            </Touchable>
            {/* Outside the option, so that a tap to enlarge it is no answer. */}
            <QuestionPictures pictures={pictures} small />
          </Stack>
        ))}
      </Group>
    </Stack>
  );
}
