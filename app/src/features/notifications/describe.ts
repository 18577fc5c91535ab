import type { NotificationContent } from '@online-classes/contract';
import type { createFormat } from '../../core/i18n/format';
import type { Destination } from '../../core/routes';
import type { notificationWording } from './wording';

// The service worker words a push with this too, so nothing here may import a screen or React Native.

export type Wording = typeof notificationWording.en;
export type Format = ReturnType<typeof createFormat>;

function textAndDestination(about: NotificationContent, t: Wording, format: Format): [string, Destination] {
  switch (about.type) {
    case 'course':
      return [t.course[about.event](about.title), ['CourseInfo', { id: about.courseId }]];
    case 'batch': {
      const closed = about.event === 'left' || about.event === 'archived';
      return [t.batch[about.event](about.title), closed ? ['Performance'] : ['Batch', { id: about.batchId }]];
    }
    case 'link':
      return [
        t.link[about.event](about.person.name),
        about.event === 'requested' ? ['LinkRequests'] : ['Student', { id: about.person.id }],
      ];
    case 'deletion':
      return about.event === 'requested'
        ? [t.deletion.requested(about.person.name), ['DeletionRequests']]
        : [t.deletion.recorded, ['Deletion']];
    case 'link_ended':
      return [t.link_ended[about.event], ['Children']];
    case 'child_result':
      return [t.child_result.text(about.person.name, about.title), ['Student', { id: about.person.id }]];
    case 'chat':
      return [t.chat.text(about.person.name), ['Chat', { id: about.threadId }]];
    case 'announcement':
      return [t.announcement[about.event](about.title), ['Announcement', { id: about.announcementId }]];
    case 'reminder':
      return [
        t.reminder.text(about.title, about.minutes, format.time(about.at)),
        ['Class', { id: about.classId }],
      ];
    case 'weekly':
      return [t.weekly.ready(about.person.name), ['Weekly', { id: about.person.id, ending: about.ending }]];
    case 'holiday':
      return [t.holiday[about.event](about.title, format.days(about.firstDay, about.lastDay)), ['Timetable']];
    case 'fee':
      return [
        (about.person ? `${about.person.name} · ` : '') +
          t.fee[about.event](about.title, format.money(about.amountMinor), format.date(about.dueOn)),
        [about.event === 'received' ? 'Invoice' : 'PayInvoice', { id: about.invoiceId }],
      ];
    case 'class':
      return [t.class[about.event](about.title, format.when(about.at)), ['Class', { id: about.classId }]];
    case 'exam': {
      const why = about.rescoring ? `. ${t.exam.why(about.rescoring)}` : '';
      return [t.exam[about.event](about.title) + why, ['Exam', { id: about.examId }]];
    }
    case 'study':
      return [t.study[about.event](about.title), ['Chapter', { id: about.chapterId }]];
    case 'assignment':
      return [t.assignment[about.event](about.title), ['Assignment', { id: about.assignmentId }]];
    case 'doubt':
      return [t.doubt[about.event](about.subject), ['Doubt', { id: about.doubtId }]];
  }
}

/** What a notification says, and what a tap on it opens. */
export function describe(about: NotificationContent, t: Wording, format: Format) {
  const [text, opens] = textAndDestination(about, t, format);
  const tag = about.type === 'announcement' ? t.announcement.kinds[about.kind] : t[about.type].tag;
  return { tag, text, opens };
}
