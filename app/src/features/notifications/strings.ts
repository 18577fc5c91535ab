import type { AlertToggle } from '@online-classes/contract';
import { catalogue } from '../../core/i18n/catalogue';

export const notificationStrings = catalogue({
  en: {
    markAllRead: 'Mark all as read',
    unread: 'New',
    empty: 'Nothing new',
    emptyDetail: 'News from the institute will appear here.',

    alerts: 'Alerts',
    allow: 'Allow',
    notNow: 'Not now',
    openSettings: 'Open settings',
    permissions: {
      askable: 'Allow alerts, so that you miss no class or reply.',
      inexact: 'Class reminders may come late. Allow “Alarms & reminders” to get them on time.',
      blocked: 'Alerts are blocked in this device’s settings, so they show only inside the app.',
      unsupported:
        'This browser shows alerts only inside the app. On an iPhone, add the app to the Home Screen.',
    },
    togglesHint: 'What you switch off still appears under Notifications.',
    toggles: {
      reminders: 'Class reminders',
      classes: 'Schedule and recordings',
      announcements: 'Announcements',
      study: 'Study material',
      exams: 'Tests and results',
      assignments: 'Assignments',
      doubts: 'Doubts',
      chat: 'Chat messages',
      fees: 'Fees',
      account: 'Courses, batches and parent links',
    } satisfies Record<AlertToggle, string>,
  },
});
