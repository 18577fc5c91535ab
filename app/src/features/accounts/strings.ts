import { catalogue, count } from '../../core/i18n/catalogue';

export const accountStrings = catalogue({
  en: {
    tagline: 'Live classes, notes and tests from your institute, in one place.',
    signInFailures: {
      network: 'Could not connect. Check your internet connection.',
      play_services: 'Signing in needs Google Play services. Update them in the Play Store.',
    },
    roles: { student: 'Student', parent: 'Parent', teacher: 'Teacher', admin: 'Admin' },
    noRole: 'No role yet',

    name: 'Name',
    phone: 'Phone number',
    email: 'E-mail',
    role: 'Role',
    yourDetails: 'Your details',
    enrolmentCode: 'Enrolment code',
    codeHint: 'The institute enrols you with this code, and a parent uses it to link to you.',
    replaceCode: 'Replace code',
    replaceCodeQuestion: {
      title: 'Replace your code?',
      detail: 'The old code stops working. Your batches and linked parents stay as they are.',
      action: 'Replace',
    },
    haveCode: 'I have a one-time code',
    oneTimeCode: 'One-time code',
    oneTimeCodeHint: 'It is on the slip that the institute gave you.',
    useCode: 'Use code',
    signOut: 'Sign out',
    unsentQuestion: (amount: number) => ({
      title: 'Sign out and lose unsent work?',
      detail: `${count(amount, 'item has', 'items have')} not reached the server. Stay signed in until you are online, and nothing is lost.`,
      action: 'Sign out anyway',
      decline: 'Stay signed in',
    }),
    unsent: (amount: number) => `${count(amount, 'item is', 'items are')} waiting to be sent.`,
    refused: 'Some of your work was not accepted.',

    roleGrants: 'Role Grants',
    grantRole: 'Grant a role',
    grant: 'Grant',
    grantHint:
      'A Gmail or Google Workspace address. If they have not signed in yet, the role waits for them.',
    granted: { applied: 'The role is granted.', waiting: 'The role waits for their first sign-in.' },
    waitingGrants: 'Waiting for a first sign-in',
    withdraw: 'Withdraw',
    withdrawFor: (email: string) => `Withdraw the role of ${email}`,
    show: 'Show',
    audiences: { staff: 'Staff', everyone: 'Everyone' },
    searchPeople: 'Search by name, phone, e-mail or code',
    changeRoleOf: (name: string) => `Change role of ${name}`,
    changeRoleHint:
      'Unless the change is between teacher and admin, they leave their batches and parent links.',
  },
});
