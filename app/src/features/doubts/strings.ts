import { catalogue } from '../../core/i18n/catalogue';

export const doubtStrings = catalogue({
  en: {
    title: 'Doubts',
    one: 'Doubt',
    about: (subject: string) => `${subject} doubt`,
    states: { open: 'Open', answered: 'Answered', closed: 'Closed', overdue: 'Over 24 hours' },
    none: 'No doubts yet',
    noneDetail: 'Stuck on a question? Send a photo of it, and a teacher will answer.',

    ask: 'Ask a doubt',
    photo: 'Photo of the question',
    photoNeeded: 'Add a photo or a screenshot of the question.',
    subject: 'Subject',
    text: 'Where are you stuck? (optional)',
    send: 'Send',
    notEnrolled: 'You are not enrolled yet',
    notEnrolledDetail: 'You can ask doubts once the institute adds you to a batch.',
    doubtNotSent: 'Your doubt was not sent.',

    answer: 'Your answer',
    followUp: 'Ask a follow-up',
    replyNeeded: 'Write something, or add a photo.',
    replyNotSent: 'This reply was not sent.',
    awaitingAnswer: 'A teacher will answer here, and you will be notified.',
    markSolved: 'Mark as solved',
    close: 'Close doubt',

    inbox: 'Doubt Inbox',
    show: 'Show',
    allSubjects: 'All subjects',
    inboxEmpty: 'No doubts here',
    inboxEmptyDetail: 'Doubts appear as students ask them, with the longest wait first.',
  },
});
