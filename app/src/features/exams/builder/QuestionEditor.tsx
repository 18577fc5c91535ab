import {
  allTexts,
  type AnswerKey,
  isBlank,
  type KeyedQuestion,
  type QuestionKind,
  strayTexIn,
} from '@online-classes/contract';
import { clamp, sumBy } from 'es-toolkit';
import { useStrings } from '../../../core/i18n/catalogue';
import { Chips, Columns, Divider, Notice, Text, useFeedback } from '../../../ui';
import { Field, type FieldProps, NumberField, ParsedField, TextField, useField } from '../../../ui/form';
import { KeyInput, NO_KEYS } from '../question/KeyInput';
import { Solved } from '../question/Solved';
import { questionStrings } from '../question/strings';
import { WithFormulas } from '../text/Formula';
import { useTypeset } from '../text/useTypeset';
import { OptionsEditor, type QuestionEditing } from './OptionsEditor';
import { PicturesField } from './PicturesField';
import { builderStrings } from './strings';
import { paperEdits } from './usePaper';
import { blankOptions, type BuilderValues } from './values';

const LabelField = (props: FieldProps<BuilderValues, string | undefined>) => (
  <ParsedField<BuilderValues, string | undefined>
    toText={(value) => value ?? ''}
    fromText={String}
    {...props}
  />
);

/** A box that is tall enough for a long question to be read while it is corrected. */
const fitting = (text: string) => ({
  minHeight: 22 * clamp(1 + sumBy(text.split('\n'), ({ length }) => Math.ceil(length / 55) || 1), 4, 16),
});

function Preview({ question }: { question: KeyedQuestion }) {
  const t = useStrings(builderStrings);
  const texts = allTexts([question]);
  const { formulas, failures } = useTypeset(texts);
  if (!texts.some((text) => /[$\\]|^\|/m.test(text))) return null;
  return (
    <WithFormulas formulas={formulas}>
      {failures.map(({ tex, reason }) => (
        <Notice key={tex} tone="danger" text={t.badFormula(tex.replace('\\displaystyle ', ''), reason)} />
      ))}
      {strayTexIn(texts).map((stray, index) => (
        <Notice key={index} tone="danger" text={t.strayFormula(stray)} />
      ))}
      <Divider />
      <Text variant="label" muted>
        {t.preview}
      </Text>
      <Solved question={question} />
      <Divider />
    </WithFormulas>
  );
}

export function QuestionEditor({ autoFocus, ...editing }: QuestionEditing & { autoFocus: boolean }) {
  const t = useStrings(builderStrings);
  const { kinds } = useStrings(questionStrings);
  const { confirm } = useFeedback();
  const { form, locked, uploads, path, question } = editing;
  const { changeQuestion } = paperEdits(form);
  const { error } = useField<BuilderValues, AnswerKey>({ form, name: `${path}.key` });

  async function changeKind(kind: QuestionKind) {
    const { options, key } = question;
    if (kind === question.kind) return;
    if (
      kind === 'numeric' &&
      !options.every(isBlank) &&
      !(await confirm({ ...t.dropOptions, destructive: true }))
    )
      return;
    const keepsOptions = kind !== 'numeric' && options.length > 0;
    changeQuestion(question.id, () => ({
      kind,
      options: keepsOptions ? options : blankOptions(kind),
      ...(!(keepsOptions && key.options.length === 1) && NO_KEYS),
    }));
  }

  return (
    <>
      {!locked && (
        <Chips
          label={t.kind}
          choices={kinds}
          value={question.kind}
          onChange={(kind) => void changeKind(kind)}
        />
      )}
      <PicturesField
        label={t.addPicture}
        pictures={question.pictures}
        uploads={uploads.question}
        takesPaste
        onChange={(edit) => changeQuestion(question.id, ({ pictures }) => ({ pictures: edit(pictures) }))}
      >
        <TextField
          form={form}
          name={`${path}.text`}
          label={t.text}
          placeholder={t.textHint}
          style={fitting(question.text)}
          multiline
          autoFocus={autoFocus}
        />
      </PicturesField>
      {question.kind === 'numeric' ? (
        <Field label={t.value} hint={t.valueHint} error={error}>
          <KeyInput
            aria-label={t.value}
            question={question}
            onKeys={(keys) => changeQuestion(question.id, () => keys)}
          />
        </Field>
      ) : (
        <OptionsEditor {...editing} error={error} />
      )}
      <Preview question={question} />
      <PicturesField
        label={t.solutionPicture}
        pictures={question.solutionPictures}
        uploads={uploads.solution}
        onChange={(edit) =>
          changeQuestion(question.id, ({ solutionPictures }) => ({
            solutionPictures: edit(solutionPictures),
          }))
        }
      >
        <TextField
          form={form}
          name={`${path}.solution`}
          label={t.solution}
          style={fitting(question.solution)}
          multiline
        />
      </PicturesField>
      <Columns gap="md" weights={[1, 2, 2]}>
        <NumberField form={form} name={`${path}.marks`} label={t.marks} />
        <LabelField form={form} name={`${path}.subject`} label={t.subject} />
        <LabelField form={form} name={`${path}.chapter`} label={t.chapter} />
      </Columns>
    </>
  );
}
