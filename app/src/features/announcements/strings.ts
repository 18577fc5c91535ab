import { catalogue } from '../../core/i18n/catalogue';

export const announcementStrings = catalogue({
  en: {
    title: 'Announcements',
    announcement: 'Announcement',
    empty: 'No announcements yet',
    emptyDetail: 'Exam dates, special classes and events will appear here.',
    emptyForStaff: 'Tell your batches of an exam date, a special class or an event. Parents hear of it too.',
    corrected: (when: string) => `Corrected: ${when}`,

    post: 'Post Announcement',
    edit: 'Edit announcement',
    send: 'Post',
    type: 'Type',
    headline: 'Title',
    body: 'Details (optional)',
    allBatches: 'All my batches',
    audienceHint: 'Their students, parents and teachers are notified.',
    correctionHint: 'If you change what it says, everyone is notified again.',
    removeQuestion: {
      title: 'Remove this announcement?',
      detail: 'It disappears for everyone. This cannot be undone.',
      action: 'Remove announcement',
    },
  },
});
