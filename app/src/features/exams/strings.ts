import { catalogue, count } from '../../core/i18n/catalogue';

export const examStrings = catalogue({
  en: {
    figure: (number: number) => `Figure ${number}`,
    title: 'Tests',
    oneTest: 'Test',
    performance: 'Your performance',
    newTest: 'New test',
    paperMarks: 'Paper marks',
    notebook: 'Notebook',
    alsoFor: 'Also set for',
    onPaper: 'Written on paper',
    held: (day: string) => `Held ${day}`,
    extraTime: (time: string) => `${time} of extra time`,
    section: (number: number) => `Section ${number}`,
    show: 'Show',
    studentLists: { current: 'Upcoming', past: 'Finished' },
    staffLists: { current: 'Current', past: 'Released' },
    empty: {
      current: { title: 'No test is coming up', detail: 'A test appears here as soon as a teacher sets it.' },
      past: { title: 'No results yet', detail: 'Tests move here once they are over.' },
    },
    stages: {
      draft: 'Draft',
      upcoming: 'Scheduled',
      open: 'Open',
      closed: 'Awaiting release',
      released: 'Released',
      writing: 'In progress',
      finished: 'Submitted',
      absent: 'Absent',
    },
    window: 'When',
    paper: 'Paper',
    opens: (when: string) => `Opens ${when}`,
    closes: (when: string) => `Closes ${when}`,
    closed: (when: string) => `Closed ${when}`,
    questions: (amount: number) => count(amount, 'question'),
    marks: (amount: number) => count(amount, 'mark'),
    outOf: (score: string, max: string) => `${score} / ${max}`,
    penalty: (marks: number) =>
      marks > 0 ? `A wrong answer loses ${count(marks, 'mark')}` : 'No marks are lost for a wrong answer',
    partial: (marks: number) => `A partly right one earns ${count(marks, 'mark')} an option`,
    question: (number: number) => `Question ${number}`,

    start: 'Start test',
    resume: 'Continue test',
    rules:
      'You get one attempt, and the timer keeps running once you start. If the network drops, carry on: your answers are kept on this device and sent when it returns.',
    shortOfTime: (stopAt: string, left: string, full: string) =>
      `Everyone stops at ${stopAt}, so you will have ${left} and not the full ${full}.`,
    missed: 'This test closed before you started it. You are marked absent.',
  },
});
