import { catalogue, count } from '../../../core/i18n/catalogue';

export const oversightStrings = catalogue({
  en: {
    sat: 'Submitted',
    writing: 'Writing',
    average: 'Average',
    top: 'Top score',
    draftNotice: 'Students cannot see a draft. Edit it and choose Publish when it is ready.',
    noMarksYet: 'No marks are entered yet. Choose Edit to enter them.',
    remove: 'Delete test',
    removeQuestion: {
      title: 'Delete this test?',
      detail: 'Its questions are deleted too. This cannot be undone.',
      action: 'Delete',
    },
    close: 'Close now',
    closeQuestion: (writing: number) => ({
      title: 'Close the test now?',
      detail: `Nobody else can start it.${writing > 0 ? ` ${count(writing, 'student is', 'students are')} still writing, and will be submitted at once.` : ''}`,
      action: 'Close test',
    }),
    release: 'Release results',
    releaseQuestion: {
      title: 'Release the results?',
      detail:
        'Students will see their scores, ranks, the correct answers and the solutions. This cannot be undone.',
      action: 'Release',
    },
    releaseInDoubt: (numbers: number[]) => ({
      title: 'Check the key first?',
      detail: `The strongest students mostly chose against the key in ${numbers.length > 1 ? 'questions' : 'question'} ${numbers.join(', ')}. Releasing cannot be undone.`,
      action: 'Release anyway',
      decline: 'Check the key',
    }),

    analysis: 'Analysis',
    spread: 'Spread of scores',
    band: (from: string, to: string, students: number) => `${from} to ${to}: ${count(students, 'student')}`,
    howAnswered: (correct: number, answered: number, skipped: number) =>
      `${correct} right of ${answered} who answered · ${skipped} left it`,
    choseIt: (students: number) => `${students} chose it`,
    doubt: (gaveIt: number, of: number, answer: string) =>
      `Check the key: ${gaveIt} of the ${of} strongest students who answered gave ${answer}.`,
    correct: 'Correct',
    correctQuestion: (number: number) => `Correct question ${number}`,
    remedies: {
      key: { label: 'Change the key', hint: 'Only the new answer is right.' },
      second_answer: { label: 'Accept a second answer', hint: 'Both answers earn the marks.' },
      bonus: { label: 'Give the marks to all', hint: 'Even to those who left it.' },
      dropped: { label: 'Drop the question', hint: 'The test is then out of fewer marks.' },
    },
    answer: 'Answer',
    answerHint: (key: string) => `The key is now ${key}.`,
    seeEffect: 'See what changes',
    rescoreTitle: 'Score everyone again?',
    rescoreEffect: (sat: number, scores: number, ranks: number) =>
      `Among ${count(sat, 'student')}, ${count(scores, 'score')} and ${count(ranks, 'rank')} will change. Everyone is told.`,
    reason: 'A note for students (optional)',
    scoreAgain: 'Score again',

    extraTime: 'Extra time',
    extraTimeFor: (name: string) => `Extra time for ${name}`,
    extraMinutes: 'Extra minutes',
    extraHint: 'It also reaches a student who is writing now. 0 takes it away.',

    rankList: 'Rank list',
    spreadsheet: 'Spreadsheet',
    overall: 'Overall',
    rankInBatch: (rank: number, batch: string) => `Rank ${rank} in ${batch}`,
    nobody: 'Nobody is enrolled in this batch.',
    rank: 'Rank',
    student: 'Student',
    score: 'Score',
    states: {
      in_progress: 'Writing',
      submitted: 'Submitted',
      auto_submitted: 'Auto-submitted',
      absent: 'Absent',
      notStarted: 'Not started',
    },

    lateAnswers: 'Answers that arrived late',
    lateHint:
      'These came from a device that was offline when time ran out. It says when each was given, which cannot be proved.',
    arrived: (when: string, delay: string) => `Arrived: ${when}, ${delay} after the deadline`,
    change: (number: number, before: string, after: string) => `Q${number}: ${before} → ${after}`,
    blank: 'blank',
    afterTime: 'after time, never counted',
    scoreChange: (without: string, withThem: string) =>
      `Score ${without} without them, ${withThem} with them`,
    lateStatuses: { counted: 'Counted', waiting: 'Waiting for you', refused: 'Refused' },
    count: 'Count them',
    refuse: 'Refuse them',
  },
});
