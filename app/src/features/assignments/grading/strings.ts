import { catalogue } from '../../../core/i18n/catalogue';

export const gradingStrings = catalogue({
  en: {
    lists: { submitted: 'To grade', graded: 'Graded' },
    empty: {
      submitted: { title: 'Nothing left to grade', detail: 'Work appears here as students hand it in.' },
      graded: {
        title: 'Nothing graded yet',
        detail: 'Graded work appears here, where you can correct its marks.',
      },
    },
    pressedAt: (when: string) => `Pressed Submit ${when}`,
    resubmitted: 'Resubmitted',
    earlierFeedback: (feedback: string) => `You had asked: ${feedback}`,
    changed: 'The student has just submitted again. These are the new pages.',
    seenChange: 'I have seen them',
    marks: (max: number) => `Marks out of ${max}`,
    feedback: 'Feedback',
    sayWhatToRedo: 'Say what the student should do again.',
    saveAndNext: 'Save and next',
    sendBack: 'Return to redo',
    graded: (name: string) => `${name} is graded`,
    returned: (name: string) => `Returned to ${name}`,
    awaitingRedo: 'Returned to redo',
    nobodyMissing: 'Everyone has submitted.',
  },
});
