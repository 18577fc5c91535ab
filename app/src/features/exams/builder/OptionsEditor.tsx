import {
  type KeyedQuestion,
  keysOf,
  letterOf,
  MAX_OPTIONS,
  MIN_OPTIONS,
  spellKeysWith,
} from '@online-classes/contract';
import { xor } from 'es-toolkit';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Row, Stack, useArrowKeys } from '../../../ui';
import { Field, TextField, Tick } from '../../../ui/form';
import { NO_KEYS } from '../question/KeyInput';
import { questionStrings } from '../question/strings';
import { PicturesField } from './PicturesField';
import { builderStrings } from './strings';
import { type Editing, paperEdits } from './usePaper';
import type { QuestionPath } from './values';

export interface QuestionEditing extends Editing {
  path: QuestionPath;
  question: KeyedQuestion;
}

export function OptionsEditor({
  form,
  locked,
  uploads,
  path,
  question,
  error,
}: QuestionEditing & { error?: string }) {
  const t = useStrings(builderStrings);
  const { keyWords } = useStrings(questionStrings);
  const arrowKeys = useArrowKeys();
  const { id, kind, options, key } = question;
  const { changeQuestion } = paperEdits(form);
  const set = (changes: Partial<KeyedQuestion>) => changeQuestion(id, () => changes);
  const tick = (index: number) =>
    set({ key: { options: kind === 'single' ? [index] : xor(key.options, [index]).sort() }, otherKeys: [] });
  const last = options.length - 1;
  const removeLast = () =>
    set({
      options: options.slice(0, last),
      ...(keysOf(question).some((each) => each.options.includes(last)) && NO_KEYS),
    });

  return (
    <Field
      label={kind === 'single' ? t.options : t.severalOptions}
      error={error}
      hint={keysOf(question).length > 1 ? t.accepted(spellKeysWith(keyWords, question)) : undefined}
    >
      <Stack gap="sm">
        {options.map(({ pictures }, index) => (
          <Row key={index} gap="none" style={{ alignItems: 'flex-start' }}>
            <Tick
              role={kind === 'single' ? 'radio' : 'checkbox'}
              {...arrowKeys(index)}
              label={t.isCorrect(letterOf(index))}
              hideLabel
              checked={key.options.includes(index)}
              onPress={() => tick(index)}
            />
            <Stack grow>
              <PicturesField
                label={t.pictureFor(letterOf(index))}
                pictures={pictures}
                uploads={uploads.question}
                onChange={(edit) =>
                  changeQuestion(id, (latest) => ({
                    options: latest.options.map((option, place) =>
                      place === index ? { ...option, pictures: edit(option.pictures) } : option,
                    ),
                  }))
                }
              >
                <TextField
                  form={form}
                  name={`${path}.options.${index}.text`}
                  label={t.option(letterOf(index))}
                  placeholder={t.option(letterOf(index))}
                  multiline={options[index]?.text.includes('\n')}
                  hideLabel
                />
              </PicturesField>
            </Stack>
          </Row>
        ))}
        {!locked && (
          <Row wrap gap="none">
            <Button
              kind="quiet"
              label={t.addOption}
              disabled={options.length >= MAX_OPTIONS}
              onPress={() => set({ options: [...options, { text: '' }] })}
            />
            <Button
              kind="quiet"
              label={t.removeOption(letterOf(last))}
              disabled={options.length <= MIN_OPTIONS}
              onPress={removeLast}
            />
          </Row>
        )}
      </Stack>
    </Field>
  );
}
