import { catalogue } from '../../../core/i18n/catalogue';

export const questionStrings = catalogue({
  en: {
    kinds: { single: 'One correct', multiple: 'Several correct', numeric: 'Numerical' },
    choose: { single: 'Choose one option', multiple: 'Choose all the correct options' },
    figureBelow: 'The figure below',
    scrollSideways: 'Scroll sideways for the rest →',
    yourAnswer: 'Your answer',
    correctAnswer: 'Correct answer',
    keyWords: { to: 'to', or: 'or' },
    solution: 'Solution',
    changeSign: 'Change the sign',
    notANumber: 'This is not saved. Enter a number, like 12 or -3.75.',
  },
  hi: {
    kinds: { single: 'एक सही', multiple: 'कई सही', numeric: 'संख्यात्मक' },
    choose: { single: 'एक विकल्प चुनें', multiple: 'सभी सही विकल्प चुनें' },
    figureBelow: 'नीचे का चित्र',
    scrollSideways: 'बाकी देखने के लिए बगल में खिसकाएँ →',
    yourAnswer: 'आपका उत्तर',
    correctAnswer: 'सही उत्तर',
    keyWords: { to: 'से', or: 'या' },
    solution: 'हल',
    changeSign: 'चिह्न बदलें',
    notANumber: 'यह सेव नहीं हुआ। संख्या लिखें, जैसे 12 या -3.75',
  },
});
