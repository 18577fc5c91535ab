import { catalogue } from '../core/i18n/catalogue';
import type { SectionName } from '../core/routes';

export const navigationStrings = catalogue({
  en: {
    mainMenu: 'Main menu',
    sections: {
      Home: 'Home',
      Classes: 'Classes',
      Study: 'Study',
      Exams: 'Tests',
      Doubts: 'Doubts',
      Batches: 'Batches',
      Enrolment: 'Enrolment',
      Roles: 'Role Grants',
      More: 'More',
    } satisfies Record<SectionName, string>,
  },
});
