import type { SectionName } from '../core/routes';
import { Home } from './Home';
import { type LazyScreen, lazyScreen } from './lazyScreen';

export const SECTIONS: Record<SectionName, { path: string; View: LazyScreen<object> }> = {
  Home: { path: '', View: lazyScreen(() => Promise.resolve(Home), { View: Home }) },
  Classes: {
    path: 'classes',
    View: lazyScreen(async () => (await import('../features/classes/ClassesScreen')).ClassesScreen),
  },
  Study: {
    path: 'study',
    View: lazyScreen(async () => (await import('../features/study/StudyScreen')).StudyScreen),
  },
  Exams: {
    path: 'tests',
    View: lazyScreen(async () => (await import('../features/exams/ExamsScreen')).ExamsScreen),
  },
  Assignments: {
    path: 'assignments',
    View: lazyScreen(
      async () => (await import('../features/assignments/AssignmentsScreen')).AssignmentsScreen,
    ),
  },
  Doubts: {
    path: 'doubts',
    View: lazyScreen(async () => (await import('../features/doubts/DoubtsScreen')).DoubtsScreen),
  },
  Batches: {
    path: 'batches',
    View: lazyScreen(async () => (await import('../features/batches/BatchesScreen')).BatchesScreen),
  },
  Enrolment: {
    path: 'enrolment',
    View: lazyScreen(async () => (await import('../features/enrolment/EnrolmentScreen')).EnrolmentScreen),
  },
  Fees: {
    path: 'fees',
    View: lazyScreen(async () => (await import('../features/fees/office/FeesScreen')).FeesScreen),
  },
  Settings: {
    path: 'settings',
    View: lazyScreen(async () => (await import('../features/institute/SettingsScreen')).SettingsScreen),
  },
  Announcements: {
    path: 'announcements',
    View: lazyScreen(
      async () => (await import('../features/announcements/AnnouncementsScreen')).AnnouncementsScreen,
    ),
  },
  Chats: {
    path: 'chats',
    View: lazyScreen(async () => (await import('../features/chat/ChatsScreen')).ChatsScreen),
  },
  Teachers: {
    path: 'teachers',
    View: lazyScreen(async () => (await import('../features/chat/TeachersScreen')).TeachersScreen),
  },
  ParentLinks: {
    path: 'parent-links',
    View: lazyScreen(async () => (await import('../features/parents/ApprovalsScreen')).ApprovalsScreen),
  },
  Roles: {
    path: 'roles',
    View: lazyScreen(async () => (await import('../features/accounts/RolesScreen')).RolesScreen),
  },
  Deletions: {
    path: 'deletion-requests',
    View: lazyScreen(async () => (await import('../features/privacy/RequestsScreen')).RequestsScreen),
  },
  Audit: {
    path: 'audit-trail',
    View: lazyScreen(async () => (await import('../features/audit/AuditScreen')).AuditScreen),
  },
  Status: {
    path: 'status',
    View: lazyScreen(async () => (await import('../features/status/StatusScreen')).StatusScreen),
  },
  More: { path: 'more', View: lazyScreen(async () => (await import('./MoreScreen')).MoreScreen) },
};
