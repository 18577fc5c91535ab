import type { KeyedQuestion } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { Button, Chips, Dialog, Row, Stack, Text } from '../../../ui';
import { KeyInput, type Keys } from '../question/KeyInput';
import { importStrings } from './importStrings';
import { asInFile, withKindsSorted } from './layout';
import { type Editing, paperEdits } from './usePaper';
import { usePresets } from './usePresets';

/** It keeps its own state, so that a keystroke redraws one cell of hundreds. */
function Cell({
  initial,
  typed,
  number,
  locked,
  onChange,
}: {
  initial: KeyedQuestion;
  typed: Partial<KeyedQuestion> | undefined;
  number: number;
  locked: boolean;
  onChange: (changes: Partial<KeyedQuestion>) => void;
}) {
  const t = useStrings(importStrings);
  const [question, setQuestion] = useState({ ...initial, ...typed });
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
  const presets = usePresets();
  const [typed] = useState(() => new Map<string, Partial<KeyedQuestion>>());
  const [numbering, setNumbering] = useState<'file' | 'test'>('file');
  const { details } = form.fields.getValues();
  // The teacher copies from the paper's printed key, and a pattern may have renumbered the questions.
  const ofFile = asInFile(questions);
  const cells =
    ofFile && numbering === 'file'
      ? ofFile
      : questions.map((question, index) => ({ question, number: index + 1 }));

  function finish() {
    const { change, changeEach } = paperEdits(form);
    const ofNewKind = questions
      .filter(({ id, kind }) => (typed.get(id)?.kind ?? kind) !== kind)
      .map(({ id }) => id);
    changeEach(({ id }) => typed.get(id));
    const { preset, pdfId } = details;
    if (preset && !pdfId) change((sections) => withKindsSorted(presets[preset], sections, ofNewKind));
    onClose();
  }
  return (
    <Dialog
      title={t.keyGrid}
      onClose={finish}
      actions={<Button label={useStrings(commonStrings).done} onPress={finish} />}
    >
      <Text variant="caption">{t.keyGridHint}</Text>
      {ofFile && (
        <>
          <Text>{t.reordered}</Text>
          <Chips label={t.reordered} choices={t.numbering} value={numbering} onChange={setNumbering} />
        </>
      )}
      <Row wrap gap="sm">
        {cells.map(({ question, number }) => (
          <Cell
            key={question.id}
            initial={question}
            typed={typed.get(question.id)}
            number={number}
            locked={locked}
            onChange={(changes) => typed.set(question.id, changes)}
          />
        ))}
      </Row>
    </Dialog>
  );
}
