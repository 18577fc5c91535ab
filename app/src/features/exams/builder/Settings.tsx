import { type KeyedSection, parseNumber, type PresetName } from '@online-classes/contract';
import { useWatch } from 'react-hook-form';
import { useStrings } from '../../../core/i18n/catalogue';
import { Card, Chips, Section, useFeedback } from '../../../ui';
import { CheckField, DateTimeField, Field, NumberField, ParsedField, TextField } from '../../../ui/form';
import { BatchesField } from '../BatchesField';
import { inOneSection, inPattern } from './layout';
import { builderStrings } from './strings';
import { type Editing, usePaper } from './usePaper';
import { usePresets } from './usePresets';
import { type BuilderValues, isWritten } from './values';

export function MarkingFields({
  form,
  section,
  index,
}: Pick<Editing, 'form'> & { section: KeyedSection; index: number }) {
  const t = useStrings(builderStrings);
  const path = `details.sections.${index}.marking` as const;
  return (
    <>
      <NumberField form={form} name={`${path}.negativeMarks`} label={t.negativeMarks} ignoreSign />
      {section.questions.some(({ kind }) => kind === 'multiple') && (
        <ParsedField<BuilderValues, number | undefined>
          form={form}
          name={`${path}.partialMarks`}
          label={t.partialMarks}
          hint={t.partialHint}
          inputMode="decimal"
          toText={String}
          fromText={(text) => parseNumber(text || '0') ?? NaN}
        />
      )}
    </>
  );
}

function Scheme({ form, locked }: Editing) {
  const t = useStrings(builderStrings);
  const presets = usePresets();
  const { confirm } = useFeedback();
  const { sections, questions, change } = usePaper(form);
  const { control, setValue } = form.fields;
  const chosen = useWatch({ control, name: 'details.preset' }) ?? 'simple';
  const [only, another] = sections;

  async function choose(name: PresetName | 'simple') {
    if (name === chosen || (questions.some(isWritten) && !(await confirm(t.applyPattern)))) return;
    const preset = name === 'simple' ? null : name;
    const keepsOrder = Boolean(form.fields.getValues('details.pdfId'));
    change((all) => (preset ? inPattern(presets[preset], all, { keepsOrder }) : inOneSection(all)));
    setValue('details.preset', preset);
    if (preset) setValue('details.durationMin', presets[preset].durationMin);
  }

  return (
    <>
      {!locked && (
        <Field label={t.pattern} hint={t.patternHints[chosen]}>
          <Chips
            label={t.pattern}
            choices={t.patterns}
            value={chosen}
            onChange={(name) => void choose(name)}
          />
        </Field>
      )}
      {only && !another && <MarkingFields key={only.id} form={form} section={only} index={0} />}
    </>
  );
}

export function Settings(editing: Editing) {
  const t = useStrings(builderStrings);
  const { form, locked } = editing;
  return (
    <Section title={t.settings}>
      <Card gap="lg">
        <TextField form={form} name="details.title" label={t.testTitle} />
        <BatchesField form={form} name="details.batchIds" disabled={locked} />
        <Scheme {...editing} />
        <NumberField
          form={form}
          name="details.durationMin"
          label={t.duration}
          inputMode="numeric"
          disabled={locked}
        />
        <DateTimeField form={form} name="details.opensAt" label={t.opens} disabled={locked} />
        <DateTimeField form={form} name="details.closesAt" label={t.closes} hint={t.closesHint} />
        <CheckField
          form={form}
          name="details.stopsAtClose"
          label={t.stopsAtClose}
          hint={t.stopsAtCloseHint}
          disabled={locked}
        />
        <CheckField form={form} name="details.holdsScores" label={t.holdsScores} hint={t.holdsScoresHint} />
      </Card>
    </Section>
  );
}
