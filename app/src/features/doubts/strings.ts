import { catalogue } from '../../core/i18n/catalogue';

export const doubtStrings = catalogue({
  en: {
    title: 'Doubts',
    askInClass: 'Ask in class',
    askInClassDetail: 'Raise your hand in a live class, then speak or type your question.',
    seeClasses: 'See classes',
  },
});
