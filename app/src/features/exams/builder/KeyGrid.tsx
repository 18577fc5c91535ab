import type { KeyedQuestion } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { Button, Dialog, Row, Stack, Text } from '../../../ui';
import { KeyInput, type Keys } from '../question/KeyInput';
import { importStrings } from './importStrings';
import { type Editing, paperEdits } from './usePaper';

/** It keeps its own state, so that a keystroke redraws one cell of hundreds. */
function Cell({
  initial,
  number,
  locked,
  onChange,
}: {
  initial: KeyedQuestion;
  number: number;
  locked: boolean;
  onChange: (changes: Partial<KeyedQuestion>) => void;
}) {
  const t = useStrings(importStrings);
  const [question, setQuestion] = useState(initial);
  function change(keys: Keys) {
    const changes = {
      ...keys,
      kind: !locked && keys.key.options.length > 1 ? 'multiple' : initial.kind,
    } as const;
    setQuestion({ ...question, ...changes });
    onChange(changes);
  }
  return (
    <Stack gap="none" style={{ width: initial.kind === 'numeric' ? 124 : 58 }}>
      <Text variant="caption">{number}</Text>
      <KeyInput
        aria-label={t.keyOf(number)}
        question={question}
        selectTextOnFocus
        onKeys={change}
        style={{ paddingLeft: 6, paddingRight: 6, textAlign: 'center' }}
      />
    </Stack>
  );
}

export function KeyGrid({
  form,
  locked,
  questions,
  onClose,
}: Editing & { questions: KeyedQuestion[]; onClose: () => void }) {
  const t = useStrings(importStrings);
  const [typed] = useState(() => new Map<string, Partial<KeyedQuestion>>());
  function finish() {
    paperEdits(form).changeEach(({ id }) => typed.get(id));
    onClose();
  }
  return (
    <Dialog
      title={t.keyGrid}
      onClose={finish}
      actions={<Button label={useStrings(commonStrings).done} onPress={finish} />}
    >
      <Text variant="caption">{t.keyGridHint}</Text>
      <Row wrap gap="sm">
        {questions.map((question, index) => (
          <Cell
            key={question.id}
            initial={question}
            number={index + 1}
            locked={locked}
            onChange={(changes) => typed.set(question.id, changes)}
          />
        ))}
      </Row>
    </Dialog>
  );
}
