import { catalogue } from '../../../core/i18n/catalogue';

export const builderStrings = catalogue({
  en: {
    addPicture: 'Add a picture',
    title: 'Test Builder',
    settings: 'Settings',
    testTitle: 'Test title',
    duration: 'Length in minutes',
    negativeMarks: 'Marks lost for a wrong answer',
    opens: 'Opens',
    closes: 'Closes',
    closesHint: 'The last moment to start.',
    stopsAtClose: 'Everyone stops at the closing time',
    stopsAtCloseHint: 'Someone who starts late gets less time.',
    holdsScores: 'Hold scores until I release them',
    holdsScoresHint: 'Otherwise score and rank show on submitting.',
    locked:
      'A student has started this test. You can correct wording, marks and keys, but not add or remove questions. A corrected key scores everyone again.',

    questions: 'Questions',
    text: 'Question text',
    notWritten: 'Not written yet',
    needsAttention: 'Needs attention',
    options: 'Options: mark the correct one',
    option: (letter: string) => `Option ${letter}`,
    isCorrect: (letter: string) => `${letter} is correct`,
    marks: 'Marks',
    solution: 'Solution (optional)',
    add: 'Add question',
    moveUp: 'Move up',
    moveDown: 'Move down',
    remove: 'Remove question',
    removeQuestion: {
      title: 'Remove this question?',
      detail: 'What you typed in it is lost.',
      action: 'Remove',
    },

    saveDraft: 'Save as draft',
    publish: 'Publish',
  },
});
