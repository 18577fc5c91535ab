import type { Role } from '@online-classes/contract';
import { useUser } from '../core/context';
import type { SectionName } from '../core/routes';
import { useUnreadMessages } from '../features/chat/queries';

/** Each role's sections, the most used first. */
const MENUS: Record<Role, SectionName[]> = {
  student: ['Home', 'Classes', 'Study', 'Exams', 'Doubts'],
  parent: ['Home', 'Teachers', 'Chats'],
  teacher: [
    'Home',
    'Classes',
    'Exams',
    'Doubts',
    'Assignments',
    'Chats',
    'Announcements',
    'Study',
    'Batches',
  ],
  admin: [
    'Home',
    'Batches',
    'Enrolment',
    'Fees',
    'Classes',
    'Exams',
    'Assignments',
    'Doubts',
    'Chats',
    'Announcements',
    'Study',
    'ParentLinks',
    'Roles',
    'Deletions',
    'Audit',
    'Status',
    'Settings',
  ],
};

const MAX_TABS = 5;

/** The sidebar shows `all`. On a phone, what does not fit in the tab bar goes under More. */
export function useMenu(): Record<'all' | 'tabs' | 'more', SectionName[]> {
  const { role } = useUser();
  const all = role ? MENUS[role] : [];
  if (all.length <= MAX_TABS) return { all, tabs: all, more: [] };
  return { all, tabs: [...all.slice(0, MAX_TABS - 1), 'More'], more: all.slice(MAX_TABS - 1) };
}

/** How much waits unread behind each section. */
export function useUnreadBehind() {
  const messages = useUnreadMessages();
  const { more } = useMenu();
  return (name: SectionName) => ((name === 'More' ? more : [name]).includes('Chats') ? messages : 0);
}
