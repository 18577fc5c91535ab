import { OPTIONS_PER_QUESTION } from '@online-classes/contract';
import { range } from 'es-toolkit';
import { useStrings } from '../../../core/i18n/catalogue';
import { Row, Stack } from '../../../ui';
import { Field, type Form, NumberField, TextField, Tick, useField } from '../../../ui/form';
import type { Uploads } from '../../files/useUploads';
import { letterOf } from '../Option';
import { PicturesField } from './PicturesField';
import { builderStrings } from './strings';
import { type BuilderValues, QUESTIONS } from './values';

export function QuestionEditor({
  form,
  index,
  autoFocus,
  uploads,
}: {
  form: Form<BuilderValues>;
  index: number;
  autoFocus: boolean;
  uploads: Uploads;
}) {
  const t = useStrings(builderStrings);
  const path = `${QUESTIONS}.${index}` as const;
  const key = useField<BuilderValues, number[]>({ form, name: `${path}.key.options` });
  return (
    <>
      <TextField form={form} name={`${path}.text`} label={t.text} multiline autoFocus={autoFocus} />
      <PicturesField form={form} index={index} uploads={uploads} />
      <Field label={t.options} error={key.error}>
        <Stack gap="sm">
          {range(OPTIONS_PER_QUESTION).map((option) => (
            <Row key={option} gap="xs" style={{ alignItems: 'flex-start' }}>
              <Stack grow>
                <TextField
                  form={form}
                  name={`${path}.options.${option}.text`}
                  label={t.option(letterOf(option))}
                  placeholder={t.option(letterOf(option))}
                  hideLabel
                />
              </Stack>
              <Tick
                role="radio"
                label={t.isCorrect(letterOf(option))}
                hideLabel
                checked={key.value.includes(option)}
                onPress={() => key.change([option])}
              />
            </Row>
          ))}
        </Stack>
      </Field>
      <NumberField form={form} name={`${path}.marks`} label={t.marks} />
      <TextField form={form} name={`${path}.solution`} label={t.solution} multiline />
    </>
  );
}
