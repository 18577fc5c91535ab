import { catalogue, count } from '../../core/i18n/catalogue';

export const ownerStrings = catalogue({
  en: {
    firstSteps: 'First steps',
    steps: {
      settings: 'Add the institute’s name and address',
      teachers: 'Add your teachers',
      batches: 'Make a course and its batches',
      plans: 'Give each batch a fee plan',
      students: 'Import your students',
      classes: 'Set the weekly timetable',
    },
    attendanceToday: 'Present today',
    collectedToday: 'Collected today',
    collectedThisMonth: 'Collected this month',
    overdue: 'Fees overdue',
    doubtsWaiting: 'Doubts waiting',
    slipping: 'Students who are slipping',
    nobodySlipping: 'Nobody is missing many classes or assignments, or falling in tests.',
    absences: (missed: number, held: number) => `Missed ${missed} of the last ${held} classes`,
    fall: (before: number, latest: number) => `Scores fell from ${before}% to ${latest}%`,
    missingWork: (amount: number) => `${count(amount, 'assignment')} not handed in`,

    weekly: 'Weekly summary',
    attended: (attended: number, held: number) =>
      held > 0 ? `Attended ${attended} of ${count(held, 'class', 'classes')}` : 'No classes were held',
    noTests: 'No test was sat',
    scored: (percent: number, tests: number) => `Scored ${percent}% in ${count(tests, 'test')}`,
    direction: {
      up: (before: number) => `Up from ${before}% in the weeks before`,
      down: (before: number) => `Down from ${before}% in the weeks before`,
      level: (before: number) => `Level with ${before}% in the weeks before`,
    },
    nothingMissing: 'No assignment is missing',
  },
});
