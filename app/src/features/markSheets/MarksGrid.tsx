import { type markSheets, paperScore, parseNumber, type ReplyOf } from '@online-classes/contract';
import { type ComponentRef, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useStrings } from '../../core/i18n/catalogue';
import { facts } from '../../core/i18n/format';
import { EmptyLine, Input, type InputProps, List, ListRow, Stack, Text } from '../../ui';
import { type Form, useField } from '../../ui/form';
import { markSheetStrings } from './strings';
import type { SheetValues } from './values';

type Student = ReplyOf<typeof markSheets.get>['students'][number];

interface Props {
  form: Form<SheetValues>;
  maxScore: number;
}

function MarkRow({ form, maxScore, student, ...input }: Props & InputProps & { student: Student }) {
  const t = useStrings(markSheetStrings);
  const { value = String(student.score ?? ''), change } = useField<SheetValues, string | undefined>({
    form,
    name: `typed.${student.id}`,
  });
  const invalid = paperScore(value, maxScore) === undefined;
  const box = (
    <Stack style={{ width: 96 }}>
      <Input
        aria-label={t.marksOf(facts(student.name, student.rollNumber))}
        placeholder={t.absent}
        inputMode="decimal"
        selectTextOnFocus
        value={value}
        invalid={invalid}
        onChangeText={change}
        {...input}
      />
    </Stack>
  );
  const error = invalid && (
    <Text role="alert" variant="label" tone="danger">
      {t.outOfRange(maxScore)}
    </Text>
  );
  const caption = facts(student.rollNumber, !invalid && (parseNumber(value) ?? 0) < 0 && t.countsAsZero);
  return <ListRow title={student.name} caption={caption} badge={error} trailing={box} />;
}

/** Enter goes to the next student, as it does in a spreadsheet. */
export function MarksGrid({ students, ...props }: Props & { students: Student[] }) {
  const t = useStrings(markSheetStrings);
  const boxes = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  if (students.length === 0) return <EmptyLine text={t.nobody} />;
  return (
    <List>
      {students.map((student, index) => (
        <MarkRow
          key={student.id}
          {...props}
          student={student}
          ref={(box) => void (boxes.current[index] = box)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => boxes.current[index + 1]?.focus()}
        />
      ))}
    </List>
  );
}
