import { catalogue } from '../../core/i18n/catalogue';

export const notificationStrings = catalogue({
  en: {
    markAllRead: 'Mark all as read',
    unread: 'New',
    empty: 'Nothing new',
    emptyDetail: 'News of your classes and tests will appear here.',
  },
});
