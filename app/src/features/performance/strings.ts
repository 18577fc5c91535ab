import { catalogue, count } from '../../core/i18n/catalogue';

export const performanceStrings = catalogue({
  en: {
    title: 'Performance',
    percent: (value: number | null) => (value === null ? '–' : `${Math.round(value)}%`),
    testAverage: 'Test average',
    attendance: 'Attendance',
    assignments: 'Assignments',
    assignmentAverage: 'Assignment average',
    missingWork: 'Missing work',
    missing: (amount: number) => `${amount} missing`,
    isMissingWork: (amount: number) => `${count(amount, 'assignment is', 'assignments are')} overdue.`,
    noAssignments: 'No assignment has been set.',
    attendanceIs: (percent: string) => `Attendance\u00a0${percent}`,
    testsAre: (percent: string) => `Tests\u00a0${percent}`,
    attended: (attended: number, held: number) =>
      held === 0
        ? 'No class has been held yet'
        : `Present in ${attended} of ${count(held, 'class', 'classes')}`,

    tests: 'Tests',
    test: 'Test',
    scores: 'Test scores',
    score: 'Score',
    date: 'Date',
    marks: 'Marks',
    outOf: (part: string | number, whole: string | number) => `${part} of ${whole}`,
    batchAverage: 'Batch average',
    batchAverageIs: (percent: string) => `Batch average ${percent}`,
    rank: 'Rank',
    rankOf: (rank: number, outOf: number) => `Rank ${rank} of ${outOf}`,
    rankHistory: 'Rank history',
    absent: 'Absent',
    noTests: 'No test results yet.',
    scoresSpoken: (percents: string) => `Scores in the latest tests, oldest first: ${percents}`,
    ranksSpoken: (ranks: string) => `Ranks in the latest tests, oldest first: ${ranks}`,
    trend: {
      up: (points: number) => `Up ${count(points, 'point')} on the test before`,
      down: (points: number) => `Down ${count(points, 'point')} on the test before`,
      level: () => 'Level with the test before',
    },
  },
});
