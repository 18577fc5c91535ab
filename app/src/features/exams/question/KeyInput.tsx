import { type KeyedQuestion, keyFits, keysOf, parseKeys, spellKeysWith } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { Input, type InputProps } from '../../../ui';
import { questionStrings } from './strings';

export type Keys = Required<Pick<KeyedQuestion, 'key' | 'otherKeys'>>;

export const NO_KEYS: Keys = { key: { options: [] }, otherKeys: [] };

export const hasKey = (question: KeyedQuestion) => keysOf(question).every((key) => keyFits(key, question));

/** A key as teachers write one. Text that is no key clears the key, so nothing half-read is ever saved. */
export function KeyInput({
  question,
  onKeys,
  ...input
}: InputProps & { question: KeyedQuestion; onKeys: (keys: Keys) => void }) {
  const { keyWords } = useStrings(questionStrings);
  const [text, setText] = useState(() => spellKeysWith(keyWords, question));
  function change(typed: string) {
    setText(typed);
    onKeys(parseKeys(typed, question.kind === 'numeric' ? 'number' : 'options') ?? NO_KEYS);
  }
  return (
    <Input
      autoCapitalize="characters"
      autoCorrect={false}
      value={text}
      invalid={text !== '' && !hasKey(question)}
      onChangeText={change}
      {...input}
    />
  );
}
