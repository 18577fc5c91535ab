import { catalogue, count } from '../../../core/i18n/catalogue';

export const attemptStrings = catalogue({
  en: {
    timeLeft: 'Time left',
    position: (number: number, total: number) => `Question ${number} of ${total}`,
    previous: 'Previous',
    next: 'Next',
    clear: 'Clear Response',
    mark: 'Mark for Review',
    unmark: 'Remove Mark',
    sections: 'Sections',
    palette: 'All questions',
    states: {
      notVisited: 'Not visited',
      unanswered: 'Not answered',
      answered: 'Answered',
      marked: 'Marked for review',
      answeredAndMarked: 'Answered and marked for review',
    },
    paletteItem: (number: number, state: string) => `Question ${number}, ${state.toLowerCase()}`,
    markedCount: 'An answer that is marked for review still counts.',
    answered: (amount: number, total: number) => `${amount} of ${total} answered`,
    allSaved: 'All answers saved',
    unconfirmed: (amount: number) => `${count(amount, 'answer')} not sent yet`,
    submit: 'Submit test',
    finish: 'Finish',
    submitTitle: 'Submit the test?',
    submitDetail: (answered: number, total: number) =>
      `You have answered ${answered} of ${count(total, 'question')}. You cannot change anything afterwards.`,
    submitNow: 'Submit',
    keepWriting: 'Keep writing',
    right: (marks: string) => `Right +${marks}`,
    partly: (marks: string) => `Partly right +${marks} an option`,
    wrong: (marks: string) => `Wrong −${marks}`,
    timeUp: 'Time is up',
    timeUpDetail:
      'Your test is submitted by itself. The result appears as soon as this device reaches the server.',
    refused: 'Some answers from this device were not counted.',
  },
});
