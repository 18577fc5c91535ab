import { catalogue } from '../core/i18n/catalogue';
import type { SectionName } from '../core/routes';

export const navigationStrings = catalogue({
  en: {
    mainMenu: 'Main menu',
    updateReady: 'A new version is ready.',
    update: 'Update',
    closeOtherTabs: 'The app is open in another tab too. Close that one first.',
    withUnread: (section: string, unread: number) => (unread > 0 ? `${section}, ${unread} unread` : section),
    sections: {
      Home: 'Home',
      Classes: 'Classes',
      Study: 'Study',
      Exams: 'Tests',
      Assignments: 'Assignments',
      Doubts: 'Doubts',
      Batches: 'Batches',
      Enrolment: 'Enrolment',
      Announcements: 'Announcements',
      Chats: 'Chats',
      Teachers: 'Teachers',
      ParentLinks: 'Parent Links',
      Roles: 'Role Grants',
      Fees: 'Fees',
      Settings: 'Settings',
      More: 'More',
    } satisfies Record<SectionName, string>,
  },
});
