import { exams, markSheets, MINUTE, paperScore, type ReplyOf, toInstant } from '@online-classes/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, Card, Columns, LoadedScreen, Notice, Screen, Stack, Text, useFeedback } from '../../ui';
import {
  DateTimeField,
  type Draft,
  DraftKeeper,
  type Form,
  FormFailure,
  NumberField,
  TextField,
  useForm,
  useIdOf,
  WithDraft,
} from '../../ui/form';
import { BatchesField } from '../exams/BatchesField';
import { useImportPicker } from '../files/useImportPicker';
import { MarksGrid } from './MarksGrid';
import { markSheetStrings } from './strings';
import { SheetValues } from './values';

function Details({ form, hasMarks }: { form: Form<SheetValues>; hasMarks?: boolean }) {
  const t = useStrings(markSheetStrings);
  return (
    <Card gap="lg">
      <TextField form={form} name="details.title" label={t.testTitle} />
      <BatchesField form={form} name="details.batchIds" disabled={hasMarks} />
      <DateTimeField form={form} name="details.heldAt" label={t.heldAt} />
      <NumberField form={form} name="details.maxScore" label={t.maxScore} />
    </Card>
  );
}

export function NewMarkSheetScreen() {
  const t = useStrings(markSheetStrings);
  const go = useGo();
  const { write, clock } = useAccount();
  const params = { id: useIdOf() };
  const heldAt = toInstant(Math.floor(clock.now() / MINUTE) * MINUTE);
  const form = useForm({
    schema: SheetValues,
    initial: { details: { title: '', batchIds: [], heldAt, maxScore: 100 }, typed: {} },
    async onSubmit({ details }) {
      await write(markSheets.save, { params, body: details });
      go.instead('MarkSheet', params);
    },
  });
  return (
    <Screen title={t.title} width="form" footer={<Button label={t.carryOn} onPress={form.submit} />}>
      <FormFailure form={form} />
      <Details form={form} />
    </Screen>
  );
}

function Sheet({
  id,
  sheet,
  draft,
}: {
  id: string;
  sheet: ReplyOf<typeof markSheets.get>;
  draft: Draft<SheetValues>;
}) {
  const t = useStrings(markSheetStrings);
  const { fixErrors } = useStrings(commonStrings);
  const go = useGo();
  const { call, refresh } = useAccount();
  const { toast } = useFeedback();
  const pick = useImportPicker(['xlsx', 'csv']);
  const [imported, setImported] = useState<ReplyOf<typeof markSheets.read>>();
  const params = { id };

  const form = useForm({
    schema: SheetValues,
    initial: draft.restored ?? { details: sheet.details, typed: {} },
    submitsOnEnter: false,
    async onSubmit({ details, typed }) {
      const entries = [];
      for (const { id: studentId } of sheet.students) {
        const text = typed[studentId];
        if (text === undefined) continue;
        const score = paperScore(text, details.maxScore);
        if (score === undefined) return toast(fixErrors);
        entries.push({ studentId, score });
      }
      await call(markSheets.save, { params, body: details });
      await call(markSheets.enter, { params, body: { entries } });
      draft.forget();
      await refresh(exams);
      go.instead('Exam', params);
    },
  });
  const maxScore = useWatch({ control: form.fields.control, name: 'details.maxScore' });

  async function fill() {
    const file = await pick();
    if (!file) return;
    const read = await call(markSheets.read, { params, body: { fileId: file.id } });
    const marks = Object.fromEntries(
      read.entries.map(({ studentId, score }) => [studentId, String(score ?? '')]),
    );
    form.fields.setValue('typed', { ...form.fields.getValues('typed'), ...marks });
    setImported(read);
  }

  const footer = (
    <>
      <FormFailure form={form} />
      <Button label={t.save} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={t.title} subtitle={sheet.details.title} footer={footer}>
      <DraftKeeper
        form={form}
        draft={draft}
        worthKeeping={({ typed }) => Object.values(typed).some((text) => text !== undefined)}
      />
      <Columns weights={[1, 1.4]}>
        <Details form={form} hasMarks={sheet.students.some(({ score }) => score !== null)} />
        <Stack>
          <Button kind="secondary" icon={FileUp} label={t.import} onPress={fill} />
          <Text variant="caption">{t.importHint}</Text>
          {imported && <Notice text={t.filled(imported.entries.length)} />}
          {imported && imported.unread.length > 0 && (
            <Notice
              tone="warning"
              text={imported.unread
                .map(({ row, about, code }) => t.unread(row, about, t.whyUnread[code]))
                .join('\n')}
            />
          )}
          <Text>{t.hint}</Text>
          <MarksGrid form={form} students={sheet.students} maxScore={maxScore || sheet.details.maxScore} />
        </Stack>
      </Columns>
    </Screen>
  );
}

export const MarkSheetScreen = ({ id }: { id: string }) => (
  <LoadedScreen
    title={useStrings(markSheetStrings).title}
    reading={useRead(markSheets.get, { params: { id } }, { gcTime: 0 })}
  >
    {(sheet) => (
      <WithDraft<SheetValues> name={`marks/${id}`}>
        {(draft) => <Sheet id={id} sheet={sheet} draft={draft} />}
      </WithDraft>
    )}
  </LoadedScreen>
);
