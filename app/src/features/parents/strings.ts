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
    anotherPending: 'The link to another child is awaiting approval.',
    askOffice: 'Check the code with your child and ask again, or speak to the institute’s office.',
    noLinks: 'No child is linked',
    noLinksDetail: 'You need the enrolment code from your child’s Profile.',

    child: 'Child',
    parent: 'Parent',
    yourChildren: 'Your children',
    linkChild: 'Link a child',
    childCode: 'Your child’s enrolment code',
    childCodeHint: 'It is in your child’s Profile. The institute then approves the link.',
    askForLink: 'Ask for the link',
    requestSent: 'Your request has gone to the institute.',
    asked: 'Asked',
    askedOn: (when: string) => `Asked: ${when}`,
    removeNamed: (name: string) => `Remove: ${name}`,
    removeQuestion: {
      title: 'Remove this link?',
      detail: 'To get it back, you will have to ask again and wait for approval.',
      action: 'Remove link',
    },

    approvals: 'Parent Link Approvals',
    search: 'Search by parent, child or phone',
    shown: { pending: 'Waiting', approved: 'Linked', ended: 'Ended' },
    none: {
      pending: 'No request is waiting. One appears here when a parent enters a child’s code.',
      approved: 'No parent is linked yet.',
      ended: 'No link has been rejected or revoked.',
    },
    decision: 'Decision',
    childIs: (child: string) => `Child: ${child}`,
    approve: 'Approve',
    approveMany: (amount: number) => `Approve ${amount}`,
    reject: 'Reject',
    revoke: 'Revoke',
    decide: (verb: string, parent: string, child: string) => `${verb} ${parent} for ${child}`,
    linked: (parent: string, child: string) => `${parent} is linked to ${child}.`,
    revokeQuestion: (parent: string, child: string) => ({
      title: `Revoke the link of ${parent}?`,
      detail: `They lose the results of ${child} and their chats with the teachers at once.`,
      action: 'Revoke link',
    }),
  },
});
