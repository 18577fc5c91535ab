import { catalogue } from '../../core/i18n/catalogue';

export const homeStrings = catalogue({
  en: {
    greeting: (name: string) => (name ? `Hi, ${name}` : 'Hi'),
    notEnrolled: 'You are not enrolled yet',
    notEnrolledDetail:
      'Share this code with your institute. Your classes appear here as soon as they enrol you.',
    laterClasses: 'Coming classes',
    noClasses: 'No class is scheduled.',
    upcomingTests: 'Upcoming tests',
    currentTests: 'Current tests',
    noTests: 'No test is coming up.',
    announcements: 'Announcements',
    noAnnouncements: { all: 'Nothing has been announced.', unread: 'You have no unread announcements.' },
    performance: 'Your performance',
    todaysClasses: 'Today’s classes',
    noClassesToday: 'There is no class today.',
    workToGrade: 'Work to grade',
    nothingToGrade: 'Nothing waits to be graded.',
    openDoubts: 'Open doubts',
    noOpenDoubts: 'No doubt waits for an answer.',
    unreadChats: 'Unread chats',
    noUnreadChats: 'You have read every message.',
    waitingParents: 'Parents to approve',
    seeAll: 'See all',
    seeAllOf: (what: string) => `See all: ${what}`,
  },
});
