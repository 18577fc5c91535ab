import { letterOf, MAX_QUESTIONS, questionsOf } from '@online-classes/contract';
import { range } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { useGo } from '../../../core/routes';
import { Button, Notice, Text } from '../../../ui';
import { FormDialog, NumberField, useForm } from '../../../ui/form';
import { PickingProblems } from '../../files/AddFiles';
import { UploadRows } from '../../files/UploadRows';
import { usePicking } from '../../files/usePicking';
import { importStrings } from './importStrings';
import { builderStrings } from './strings';
import { type Editing, paperEdits } from './usePaper';
import { blankQuestion, isWritten } from './values';

const Count = z
  .int()
  .min(0)
  .max(MAX_QUESTIONS / 2);
const GridSize = z
  .object({ single: Count, numeric: Count })
  .refine(({ single, numeric }) => single + numeric > 0, { path: ['single'], error: 'required' });

/** Makes the test an answer grid for a PDF. A pattern or questions that are already there give the grid its shape. */
export function PdfDialog({
  form,
  uploads,
  onReady,
  onClose,
}: Editing & { onReady: () => void; onClose: () => void }) {
  const t = useStrings(importStrings);
  const { option } = useStrings(builderStrings);
  const { change, changeEach } = paperEdits(form);
  const [first, ...rest] = questionsOf(form.fields.getValues('details.sections'));
  const shaped = rest.length > 0 || (first !== undefined && isWritten(first));

  function layOut(pdfId: string) {
    const counts = size.fields.getValues();
    const blanks = (['single', 'numeric'] as const).flatMap((kind) =>
      range(counts[kind]).map(() => blankQuestion({ ...first, kind })),
    );
    if (!shaped) change((sections) => sections.map((section) => ({ ...section, questions: blanks })));
    changeEach((question) =>
      isWritten(question)
        ? undefined
        : {
            text: t.seePdf,
            options: question.options.map((_, index) => ({ text: option(letterOf(index)) })),
          },
    );
    form.fields.setValue('details.pdfId', pdfId);
    onReady();
  }
  const picking = usePicking({
    purpose: 'paper',
    room: 1,
    onPicked: (files) => uploads.paper.add(files, ({ id }) => layOut(id)),
  });
  const size = useForm({
    schema: GridSize,
    initial: { single: 20, numeric: 0 },
    onSubmit: picking.documents,
  });

  return (
    <FormDialog title={t.usePdf} form={size} action={t.choosePdf} onClose={onClose}>
      <Text>{t.pdfHint}</Text>
      {!shaped && (
        <>
          <NumberField form={size} name="single" label={t.withOptions} inputMode="numeric" />
          <NumberField form={size} name="numeric" label={t.withNumbers} inputMode="numeric" />
        </>
      )}
      <PickingProblems picking={picking} />
      <UploadRows uploads={uploads.paper} />
    </FormDialog>
  );
}

export function PdfNotice({ form: { fields }, locked }: Editing) {
  const t = useStrings(importStrings);
  const { remove } = useStrings(commonStrings);
  const go = useGo();
  const id = useWatch({ control: fields.control, name: 'details.pdfId' });
  if (!id) return null;
  return (
    <Notice text={t.pdfInUse}>
      {!locked && (
        <Button kind="plain" label={remove} onPress={() => fields.setValue('details.pdfId', null)} />
      )}
      <Button kind="plain" label={t.viewPdf} onPress={() => go.to('File', { id })} />
    </Notice>
  );
}
