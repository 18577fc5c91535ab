import { catalogue, count } from '../../../core/i18n/catalogue';

export const oversightStrings = catalogue({
  en: {
    sat: 'Submitted',
    writing: 'Writing',
    average: 'Average',
    top: 'Top score',
    draftNotice: 'Students cannot see a draft. Edit it and choose Publish when it is ready.',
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

    rankList: 'Rank list',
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
