import { catalogue, count } from '../../../core/i18n/catalogue';

export const resultStrings = catalogue({
  en: {
    result: 'Result',
    score: 'Score',
    outOf: (max: string) => `out of ${max}`,
    rank: (rank: number, outOf: number) => `Rank ${rank} of ${outOf}`,
    provisional: 'Your rank in the batch can change until the results are released.',
    final: 'Your rank in the batch.',
    verdicts: {
      correct: 'Correct',
      partial: 'Partly right',
      wrong: 'Wrong',
      unanswered: 'Unanswered',
      bonus: 'Marks to all',
      dropped: 'Dropped',
    },
    overall: (rank: number, outOf: number) => `${rank} of ${outOf} across all batches`,
    rescored: (why: string) => `Scored again. ${why}`,
    withGroup: (name: string) => `Your group: ${name}`,
    withBatch: 'Your batch',
    noGroup: 'You are in no group, so this compares you with the whole batch.',
    you: 'You',
    groupAverage: 'Group average',
    batchAverage: 'Batch average',
    top: 'Top score',
    percentile: (value: string, sat: number) => `Percentile ${value}, among ${count(sat, 'student')} who sat`,
    submitted: (when: string) => `Submitted: ${when}`,
    autoSubmitted: (when: string) => `Submitted automatically when time ran out: ${when}`,
    held: 'Your test is submitted',
    heldDetail: 'Your score and rank will be shown when your teacher releases the results.',
    sending: 'Your test is handed in',
    sendingDetail:
      'It is safe on this device. Stay signed in, and the result appears as soon as you are online.',
    late: {
      counted: (amount: number) =>
        `${count(amount, 'answer')} that reached the server late ${amount === 1 ? 'is' : 'are'} counted.`,
      waiting: (amount: number) =>
        `${count(amount, 'answer')} reached the server after the results were released. Your teacher will decide.`,
      refused: (amount: number) =>
        `Your teacher did not count ${count(amount, 'answer')} that reached the server late.`,
    },
    tooLate: (amount: number) =>
      `${count(amount, 'answer')} given after the test had ended could not be counted.`,

    review: 'Review answers',
    reviewLater: 'Answers and solutions open once your teacher releases the results.',
    show: 'Show',
    all: 'All',
    accuracy: 'Accuracy',
    time: 'Time',
    lostToNegatives: 'Lost to negatives',
    other: 'Other',
    rightOf: (correct: number, attempted: number) => `${correct} of ${attempted} right`,
    skipped: (amount: number) => `${amount} skipped`,
    lost: (marks: string) => `${marks} lost`,
    took: (time: string) => `Time ${time}`,
    openPaper: 'Open the question paper',

    notebookHint:
      'The questions that you got wrong or skipped stay here until you get them right. Practice changes no score or rank.',
    emptyNotebook: {
      title: 'Nothing to practise yet',
      detail: 'Questions come here when a test’s results are released.',
    },
    putRight: (amount: number) => `${amount} put right`,
    left: (amount: number) => `${amount} left`,
    nothingLeft: 'All right',
    practise: (amount: number) => `Practise ${count(amount, 'question')}`,
    practice: 'Practice',
    skip: 'Skip',
    check: 'Check',
    carryOn: 'Continue',
    nowRight: 'Right. It leaves your notebook.',
    stillWrong: 'Not yet. It will come round again.',
    allPractised: { title: 'All put right', detail: 'Nothing from this test is left in your notebook.' },
  },
});
