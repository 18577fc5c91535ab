import {
  exams,
  type KeyedQuestion,
  keysOf,
  type ReplyOf,
  type RescorePreview,
  spellKey,
  spellKeysWith,
} from '@online-classes/contract';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Dialog, Stack, useArrowKeys } from '../../../ui';
import { Field, Tick, useIdOf } from '../../../ui/form';
import { hasKey, KeyInput, type Keys, NO_KEYS } from '../question/KeyInput';
import { questionStrings } from '../question/strings';
import { RescoreDialog } from './RescoreDialog';
import { oversightStrings } from './strings';

const REMEDIES = {
  key: (_, typed) => ({ ...typed, ruling: null }),
  second_answer: (question, typed) => ({
    otherKeys: uniqBy([...keysOf(question), ...keysOf(typed)], spellKey).slice(1),
    ruling: null,
  }),
  bonus: () => ({ ruling: 'bonus' }),
  dropped: () => ({ ruling: 'dropped' }),
} satisfies Record<string, (question: KeyedQuestion, typed: Keys) => Partial<KeyedQuestion>>;
type Remedy = keyof typeof REMEDIES;

interface Props {
  examId: string;
  paper: ReplyOf<typeof exams.paper>;
  question: KeyedQuestion;
  number: number;
  onClose: () => void;
}

export function CorrectionDialog({ examId, paper, question, number, onClose }: Props) {
  const t = useStrings(oversightStrings);
  const { call, write } = useAccount();
  const editorId = useIdOf();
  const [remedy, setRemedy] = useState<Remedy>('key');
  const [typed, setTyped] = useState(NO_KEYS);
  const [preview, setPreview] = useState<RescorePreview>();

  const params = { id: examId };
  const corrected = { ...question, ...REMEDIES[remedy](question, typed) };
  const sections = paper.details.sections.map((section) => ({
    ...section,
    questions: section.questions.map((each) => (each.id === question.id ? corrected : each)),
  }));
  const arrowKeys = useArrowKeys();
  const { keyWords } = useStrings(questionStrings);

  async function save(reason: string) {
    await write(exams.save, {
      params,
      body: { details: { ...paper.details, sections }, basedOn: paper.revision, editorId, reason },
    });
    onClose();
  }
  if (preview)
    return <RescoreDialog preview={preview} onConfirm={save} onClose={() => setPreview(undefined)} />;

  const showEffect = async () => setPreview(await call(exams.previewRescore, { params, body: { sections } }));
  return (
    <Dialog
      title={t.correctQuestion(number)}
      onClose={onClose}
      actions={<Button label={t.seeEffect} disabled={!hasKey(corrected)} onPress={showEffect} />}
    >
      <Stack role="radiogroup" aria-label={t.correct} gap="none">
        {(Object.keys(REMEDIES) as Remedy[]).map((each, index) => (
          <Tick
            key={each}
            role="radio"
            {...arrowKeys(index)}
            {...t.remedies[each]}
            checked={each === remedy}
            onPress={() => setRemedy(each)}
          />
        ))}
      </Stack>
      {!corrected.ruling && (
        <Field label={t.answer} hint={t.answerHint(spellKeysWith(keyWords, question))}>
          <KeyInput aria-label={t.answer} question={{ ...question, ...typed }} onKeys={setTyped} />
        </Field>
      )}
    </Dialog>
  );
}
