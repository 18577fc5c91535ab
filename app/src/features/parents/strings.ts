import { catalogue } from '../../core/i18n/catalogue';

export const parentStrings = catalogue({
  en: {
    statuses: {
      pending: 'Awaiting approval',
      approved: 'Linked',
      rejected: 'Not approved',
      revoked: 'Link ended',
    },
    pendingDetail: (when: string) =>
      `The institute is checking your request (sent: ${when}). Until then, nothing about your child is shown.`,
    askOffice: 'Ask the institute’s office about the link to your child.',
    noLinks: 'No child is linked',
  },
});
