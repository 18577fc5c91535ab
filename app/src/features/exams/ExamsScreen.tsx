import { isStaff } from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Button, Chips, EmptyState, Paged, Screen, Table } from '../../ui';
import { batchStrings } from '../batches/strings';
import { useExamSummary } from './ExamRow';
import { useExams } from './queries';
import { examStrings } from './strings';

export function ExamsScreen() {
  const t = useStrings(examStrings);
  const { batch } = useStrings(batchStrings);
  const { status } = useStrings(commonStrings);
  const format = useFormat();
  const go = useGo();
  const staff = isStaff(useUser());
  const summaryOf = useExamSummary();
  const [when, setWhen] = useState<'current' | 'past'>('current');

  return (
    <Screen
      title={t.title}
      actions={
        staff ? (
          <>
            <Button kind="secondary" label={t.paperMarks} onPress={() => go.to('NewMarkSheet')} />
            <Button icon={Plus} label={t.newTest} onPress={() => go.to('NewExam')} />
          </>
        ) : (
          <>
            <Button kind="secondary" label={t.notebook} onPress={() => go.to('Notebook')} />
            <Button kind="secondary" label={t.performance} onPress={() => go.to('Performance')} />
          </>
        )
      }
    >
      <Chips label={t.show} choices={staff ? t.staffLists : t.studentLists} value={when} onChange={setWhen} />
      <Paged pages={useExams(when)} empty={<EmptyState {...t.empty[when]} />}>
        {(items) => (
          <Table
            label={t.title}
            items={items.map((exam) => ({ ...exam, ...summaryOf(exam) }))}
            row={({ row }) => row}
            columns={[
              { title: t.oneTest, cell: ({ title }) => title, weight: 3 },
              { title: t.window, cell: (exam) => exam.when, weight: 3.2 },
              { title: t.paper, cell: ({ size }) => size, weight: 2.5 },
              { title: batch, cell: ({ batchNames }) => format.few(batchNames), weight: 2 },
              { title: status, cell: ({ badge }) => badge, weight: 1.8 },
            ]}
          />
        )}
      </Paged>
    </Screen>
  );
}
