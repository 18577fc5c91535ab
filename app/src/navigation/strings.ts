import { catalogue } from '../core/i18n/catalogue';
import type { SectionName } from '../core/routes';

export const navigationStrings = catalogue({
  en: {
    mainMenu: 'Main menu',
    updateReady: 'A new version is ready.',
    update: 'Update',
    closeOtherTabs: 'The app is open in another tab too. Close that one first.',
    sections: {
      Home: 'Home',
      Classes: 'Classes',
      Study: 'Study',
      Exams: 'Tests',
      Assignments: 'Assignments',
      Doubts: 'Doubts',
      Batches: 'Batches',
      Enrolment: 'Enrolment',
      Roles: 'Role Grants',
      Fees: 'Fees',
      Settings: 'Settings',
      More: 'More',
    } satisfies Record<SectionName, string>,
  },
});
