import { catalogue } from '../../core/i18n/catalogue';

export const timetableStrings = catalogue({
  en: {
    title: 'Timetable',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    free: 'No classes',
    holidays: 'Holidays',
    noHolidays: 'No holiday is coming up.',
    addHoliday: 'Add holiday',
    holidayName: 'Holiday',
    firstDay: 'First day',
    lastDay: 'Last day',
    holidayHint: 'Classes on these days are cancelled, and their batches are told.',
    withdrawQuestion: (title: string) => ({
      title: `Withdraw ${title}?`,
      detail: 'Its classes are held after all, and their batches are told.',
      action: 'Withdraw',
    }),

    substitute: 'Or a substitute',
    substituteHint: 'Any teacher of the institute. They get this class, and nothing else of the batch.',
    repeatsOn: 'Repeat every week on',
    until: 'Repeat until',
    andFollowing: 'Change the following classes of this series too',
    clashes: 'This clashes with:',
    clash: {
      teacher: (title: string, when: string) => `The teacher has ${title} (${when})`,
      batch: (title: string, when: string) => `The batch has ${title} (${when})`,
    },
    saveAnyway: 'Save anyway',
  },
});
