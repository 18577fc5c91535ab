import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import type { ScreenName, SectionName } from '../core/routes';
import { SCREENS } from './screens';
import { SECTIONS } from './sections';

/** For the screens whose address does not name their section. */
const SECTION_OF: Partial<Record<ScreenName, SectionName>> = {
  Assignment: 'Study',
  MyAssignments: 'Study',
  GradeQueue: 'Assignments',
  Invoice: 'Fees',
  StudentFees: 'Fees',
  NewMarkSheet: 'Exams',
  Notebook: 'Exams',
  Practice: 'Exams',
  Review: 'Exams',
  File: 'Study',
  Saved: 'Study',
  Timetable: 'Classes',
  Person: 'Roles',
  PersonAudit: 'Roles',
};

/** The screen that each of these is opened from, which takes the same params. */
const OPENED_FROM: Partial<Record<ScreenName, ScreenName>> = {
  Children: 'Profile',
  Privacy: 'Profile',
  Deletion: 'Profile',
  PersonAudit: 'Person',
  EditAnnouncement: 'Announcement',
  EditAssignment: 'Assignment',
  EditClass: 'Class',
  LiveRoom: 'Class',
  Attempt: 'Exam',
  ExamAnalysis: 'Exam',
};

/** The section of this menu whose address the screen's extends. */
export const sectionAbove = (screen: ScreenName, menu: SectionName[]) =>
  menu.find((name) => SCREENS[screen].path.startsWith(`${SECTIONS[name].path}/`));

/** An address opens its screen on top of those that lead to it, so that Back goes the same way after a reload. */
export const linkingFor = (menu: SectionName[]) =>
  ({
    prefixes: [],
    config: {
      initialRouteName: 'Sections',
      screens: {
        Sections: { screens: mapValues(SECTIONS, ({ path }) => path) },
        ...mapValues(SCREENS, ({ path }) => path),
      },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const opened = state?.routes[1];
      if (!opened) return state;

      const name = opened.name as ScreenName;
      const section = sectionAbove(name, menu) ?? menu.find((each) => each === SECTION_OF[name]) ?? 'Home';
      const opener = OPENED_FROM[name];
      const routes = [
        { name: 'Sections', state: { routes: [{ name: section }] } },
        ...(opener ? [{ name: opener, params: opened.params }] : []),
        opened,
      ];
      return { index: routes.length - 1, routes };
    },
  }) as LinkingOptions<ParamListBase>;
