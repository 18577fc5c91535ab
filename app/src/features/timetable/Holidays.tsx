import { type Holiday, HolidayDetails, timetable } from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useAccount, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import type { Pages } from '../../core/queries';
import { Button, EmptyLine, IconButton, List, ListRow, Paged, Section, useFeedback } from '../../ui';
import { DayField, FormDialog, TextField, useForm, useIdOf } from '../../ui/form';
import { batchStrings } from '../batches/strings';
import { timetableStrings } from './strings';

function HolidayDialog({ today, onClose }: { today: string; onClose: () => void }) {
  const t = useStrings(timetableStrings);
  const { write } = useAccount();
  const id = useIdOf();
  const form = useForm({
    schema: HolidayDetails,
    initial: { title: '', firstDay: today, lastDay: today },
    submitsOnEnter: false,
    onSubmit: (body) => write(timetable.addHoliday, { params: { id }, body }).then(onClose),
  });
  const { control, getFieldState, setValue } = form.fields;
  const firstDay = useWatch({ control, name: 'firstDay' });
  // Most holidays are one day long, and then one date is enough.
  useEffect(() => {
    if (!getFieldState('lastDay').isDirty) setValue('lastDay', firstDay);
  }, [firstDay, getFieldState, setValue]);
  return (
    <FormDialog title={t.addHoliday} form={form} onClose={onClose}>
      <TextField form={form} name="title" label={t.holidayName} hint={t.holidayHint} autoFocus />
      <DayField form={form} name="firstDay" label={t.firstDay} />
      <DayField form={form} name="lastDay" label={t.lastDay} />
    </FormDialog>
  );
}

export function Holidays({ pages, today }: { pages: Pages<Holiday>; today: string }) {
  const t = useStrings(timetableStrings);
  const { removeNamed } = useStrings(batchStrings);
  const format = useFormat();
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const [adding, setAdding] = useState(false);
  const editable = useUser().role === 'admin';

  async function withdraw({ id, title }: Holiday) {
    if (await confirm(t.withdrawQuestion(title))) await write(timetable.removeHoliday, { params: { id } });
  }

  return (
    <Section
      title={t.holidays}
      action={
        editable && <Button kind="quiet" icon={Plus} label={t.addHoliday} onPress={() => setAdding(true)} />
      }
    >
      <Paged pages={pages} empty={<EmptyLine text={t.noHolidays} />}>
        {(holidays) => (
          <List>
            {holidays.map((holiday) => (
              <ListRow
                key={holiday.id}
                title={holiday.title}
                caption={format.days(holiday.firstDay, holiday.lastDay)}
                trailing={
                  editable && (
                    <IconButton
                      icon={Trash}
                      label={removeNamed(holiday.title)}
                      onPress={() => withdraw(holiday)}
                    />
                  )
                }
              />
            ))}
          </List>
        )}
      </Paged>
      {adding && <HolidayDialog today={today} onClose={() => setAdding(false)} />}
    </Section>
  );
}
