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
  hi: {
    title: 'घोषणाएँ',
    announcement: 'घोषणा',
    empty: 'अभी कोई घोषणा नहीं',
    emptyDetail: 'परीक्षा की तारीखें, खास क्लास और कार्यक्रम यहाँ दिखेंगे।',
    emptyForStaff: 'अपने बैच को परीक्षा की तारीख, खास क्लास या कार्यक्रम के बारे में बताएँ। अभिभावकों को भी खबर मिलेगी।',
    corrected: (when) => `सुधार: ${when}`,
    post: 'घोषणा करें',
    edit: 'घोषणा बदलें',
    send: 'भेजें',
    type: 'प्रकार',
    headline: 'शीर्षक',
    body: 'ब्योरा (ज़रूरी नहीं)',
    allBatches: 'मेरे सभी बैच',
    audienceHint: 'उनके विद्यार्थियों, अभिभावकों और शिक्षकों को सूचना मिलेगी।',
    correctionHint: 'लिखी बात बदलने पर सबको फिर सूचना मिलेगी।',
    removeQuestion: {
      title: 'यह घोषणा हटाएँ?',
      detail: 'यह सबके लिए हट जाएगी। इसे वापस नहीं लाया जा सकता।',
      action: 'घोषणा हटाएँ',
    },
  },
});
