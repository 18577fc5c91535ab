import { catalogue } from '../../core/i18n/catalogue';

export const classStrings = catalogue({
  en: {
    title: 'Classes',
    oneClass: 'Class',
    groups: { live: 'Live', upcoming: 'Upcoming', past: 'Recorded' },
    show: 'Show',
    empty: {
      upcoming: {
        title: 'No class is scheduled',
        detail: 'A class appears here as soon as a teacher schedules it.',
      },
      past: { title: 'No class has been held yet', detail: 'Classes move here once they end.' },
    },
    statuses: {
      scheduled: 'Scheduled',
      live: 'Live now',
      ended: 'Ended',
      recorded: 'Recorded',
      cancelled: 'Cancelled',
      notHeld: 'Not held',
    },
    nextClass: 'Next live class',
    startsIn: (wait: string) => `Starts in ${wait}`,
    due: 'Due to start now',
    details: 'Details',
    join: 'Join class',
    startLive: 'Start Live',
    startEarlyQuestion: (when: string) => ({
      title: 'Go live now?',
      detail: `This class is set for ${when}. The batch will be told that it has gone live.`,
      action: 'Go live',
    }),

    attendance: 'Attendance',
    student: 'Student',
    attended: 'Attended',
    present: 'Present',
    absent: 'Absent',
    youAttended: (time: string) => `You attended for ${time}`,
    nobodyEnrolled: 'Nobody was enrolled when this class was held.',

    schedule: 'Schedule Session',
    edit: 'Move or edit',
    editTitle: 'Move or edit class',
    cancel: 'Cancel class',
    cancelQuestion: {
      title: 'Cancel this class?',
      detail: 'The batch will be told. This cannot be undone.',
      action: 'Cancel class',
      decline: 'Keep it',
    },
    topic: 'Topic',
    subject: 'Subject',
    teacher: 'Teacher',
    starts: 'Starts',
    duration: 'Length in minutes',
    scheduleAction: 'Schedule',
    moveHint: 'The batch is told of a new time.',
  },
});
