import { classes, isStaff, MINUTE, notifications, REMINDER_MINUTES } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useAccount, useDevice, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useRead } from '../../core/queries';
import { alertOf } from '../notifications/alert';
import { setReminders } from '../notifications/localReminders';
import { useAlertPermission } from '../notifications/queries';
import { notificationWording } from '../notifications/wording';

/** Keeps the phone's alarms in step with the timetable, so that reminders ring with the app closed and offline. */
export function useLocalReminders() {
  const wording = useStrings(notificationWording);
  const format = useFormat();
  const { alerts, capabilities } = useDevice();
  const { alarms } = capabilities.alerts;
  const account = useAccount();
  const { id: userId, role } = useUser();
  const { allowed, permission } = useAlertPermission();

  const enabled = allowed && alarms !== null && role !== 'parent';
  // A teacher's own classes lie among their colleagues'.
  const limit = isStaff({ role }) ? 200 : 30;
  const upcoming = useRead(classes.list, { query: { when: 'upcoming', limit } }, { enabled }).data?.items;
  const muted = useRead(notifications.settings, {}, { enabled }).data?.muted.includes('reminders');

  useEffect(() => {
    if (!enabled || !upcoming || muted === undefined) return;
    const plan = upcoming
      .filter(
        ({ status, teacherId }) => status === 'scheduled' && (role === 'student' || teacherId === userId),
      )
      .flatMap(({ id: classId, title, startAt: at }) =>
        REMINDER_MINUTES.map((minutes) => ({
          alert: alertOf(
            { userId, content: { type: 'reminder', classId, title, at, minutes } },
            wording,
            format,
          ),
          dueAt: Date.parse(at) - minutes * MINUTE,
        })),
      );
    // What the phone could not take on still comes from the server.
    alerts.as(account.session, () => setReminders(account, alarms, muted ? [] : plan)).catch(noop);
    // A change of `permission` turns inexact alarms into exact ones.
  }, [account, alarms, alerts, enabled, format, muted, permission, role, upcoming, userId, wording]);
}
