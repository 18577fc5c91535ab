import { type ImportedPaper, MAX_QUESTIONS, MAX_SECTIONS } from '@online-classes/contract';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useStrings } from '../../../core/i18n/catalogue';
import { Button, Card, Chips, Notice, Row, Section, Text, useFeedback } from '../../../ui';
import { TextField } from '../../../ui/form';
import { UploadRows } from '../../files/UploadRows';
import { examStrings } from '../strings';
import { ImportDialog } from './ImportDialog';
import { importStrings } from './importStrings';
import { KeyGrid } from './KeyGrid';
import { withImported } from './layout';
import { PdfDialog, PdfNotice } from './PdfPaper';
import { needsAttention, QuestionList } from './QuestionList';
import { ReuseDialog } from './ReuseDialog';
import { MarkingFields } from './Settings';
import { builderStrings } from './strings';
import { type Editing, usePaper } from './usePaper';
import { usePresets } from './usePresets';
import { blankQuestion, isWritten, OF_FILE } from './values';
import { Warnings } from './Warnings';

interface Props extends Editing {
  /** The question being edited. Its section and its page are the ones in view. */
  openId: string | undefined;
  onOpen: (id: string | undefined) => void;
}

export function Questions({ openId, onOpen, ...editing }: Props) {
  const t = useStrings(builderStrings);
  const tools = useStrings(importStrings);
  const { section: sectionNumber, questions: counted } = useStrings(examStrings);
  const presets = usePresets();
  const { confirm, toast } = useFeedback();
  const [dialog, setDialog] = useState<'import' | 'reuse' | 'pdf' | 'keys'>();
  const { form, locked, uploads } = editing;
  const { sections, questions, warnings, change, changeEach, dismissWarnings } = usePaper(form);

  const open = questions.find(({ id }) => id === openId) ?? questions[0];
  const sectionIndex = sections.findIndex((each) => open && each.questions.includes(open));
  const section = sections[sectionIndex];
  if (!open || !section) return null;

  const close = () => setDialog(undefined);
  const room = MAX_QUESTIONS - questions.length + section.questions.filter((each) => !isWritten(each)).length;
  const toCheck = questions.filter((question) => needsAttention(question, warnings[question.id]));
  const nextToCheck = toCheck.find((each) => questions.indexOf(each) > questions.indexOf(open)) ?? toCheck[0];
  const whatNext = nextToCheck && nextToCheck !== open && (
    <Notice text={t.toCheck(toCheck.length)}>
      <Button kind="plain" label={t.nextToCheck} onPress={() => onOpen(nextToCheck.id)} />
    </Notice>
  );

  const take = (imported: ImportedPaper) => {
    const preset = form.fields.getValues('details.preset');
    change((all) => withImported(all, section, imported.questions, preset ? presets[preset] : undefined));
    // A missing key shows on its question for as long as it is missing.
    const raised = [{ id: OF_FILE, warnings: imported.warnings }, ...imported.questions]
      .map((each) => [each.id, each.warnings.filter(({ code }) => code !== 'key_missing')] as const)
      .filter(([, own]) => own.length > 0);
    form.fields.setValue('warnings', { ...warnings, ...Object.fromEntries(raised) });
    onOpen(imported.questions[0]?.id);
    toast(tools.added(imported.questions.length));
    close();
  };
  const takeFile = (imported: ImportedPaper) => {
    // Two files' numbers would clash in the grid of keys.
    changeEach(({ numberInFile }) => (numberInFile ? { numberInFile: null } : undefined));
    take({
      ...imported,
      questions: imported.questions.map((each, index) => ({ ...each, numberInFile: index + 1 })),
    });
  };
  const addSection = () => {
    const question = blankQuestion({ marks: open.marks });
    change((all) => [...all, { id: newId(), title: '', marking: section.marking, questions: [question] }]);
    onOpen(question.id);
  };
  const removeSection = async () => {
    if (
      !section.questions.some(isWritten) ||
      (await confirm({ ...t.removeSectionQuestion, destructive: true }))
    )
      change((all) => all.filter(({ id }) => id !== section.id));
  };

  return (
    <Section title={t.questions} action={<Text variant="caption">{counted(questions.length)}</Text>}>
      <Row wrap gap="xs">
        {!locked && (
          <>
            <Button kind="secondary" label={tools.import} onPress={() => setDialog('import')} />
            <Button kind="quiet" label={tools.reuse} onPress={() => setDialog('reuse')} />
            <Button
              kind="quiet"
              label={t.addSection}
              disabled={sections.length >= MAX_SECTIONS}
              onPress={addSection}
            />
          </>
        )}
        <Button kind="quiet" label={tools.keyGrid} onPress={() => setDialog('keys')} />
      </Row>
      <PdfNotice {...editing} />
      <Warnings warnings={warnings[OF_FILE]} onDismiss={() => dismissWarnings(OF_FILE)} />
      {whatNext}
      {sections.length > 1 && (
        <Card>
          <Chips
            label={t.sections}
            choices={Object.fromEntries(
              sections.map(({ title }, index) => [index, title || sectionNumber(index + 1)]),
            )}
            value={String(sectionIndex)}
            onChange={(index) => onOpen(sections[Number(index)]?.questions[0]?.id)}
          />
          <TextField
            key={`title/${section.id}`}
            form={form}
            name={`details.sections.${sectionIndex}.title`}
            label={t.sectionTitle}
          />
          <MarkingFields key={section.id} form={form} section={section} index={sectionIndex} />
          {!locked && <Button kind="quiet" label={t.removeSection} onPress={removeSection} />}
        </Card>
      )}
      {/* Drawn afresh after the grid, so that a typed key shows its new value. */}
      {dialog !== 'keys' && (
        <QuestionList {...editing} section={section} open={open} whatNext={whatNext} onOpen={onOpen} />
      )}
      <UploadRows uploads={uploads.question} />
      <UploadRows uploads={uploads.solution} />
      {dialog === 'import' && (
        <ImportDialog room={room} onRead={takeFile} onUsePdf={() => setDialog('pdf')} onClose={close} />
      )}
      {dialog === 'reuse' && <ReuseDialog room={room} onChosen={take} onClose={close} />}
      {dialog === 'pdf' && <PdfDialog {...editing} onReady={() => setDialog('keys')} onClose={close} />}
      {dialog === 'keys' && <KeyGrid {...editing} questions={questions} onClose={close} />}
    </Section>
  );
}
