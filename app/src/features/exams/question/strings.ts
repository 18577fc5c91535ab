import { catalogue } from '../../../core/i18n/catalogue';

export const questionStrings = catalogue({
  en: {
    kinds: { single: 'One correct', multiple: 'Several correct', numeric: 'Numerical' },
    choose: { single: 'Choose one option', multiple: 'Choose all the correct options' },
    figureBelow: 'The figure below',
    scrollSideways: 'Scroll sideways for the rest →',
    yourAnswer: 'Your answer',
    correctAnswer: 'Correct answer',
    solution: 'Solution',
    changeSign: 'Change the sign',
    notANumber: 'This is not saved. Enter a number, like 12 or -3.75.',
  },
});
