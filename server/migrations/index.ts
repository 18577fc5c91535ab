import { accounts } from './010-accounts';
import { events } from './020-events';
import { batches } from './030-batches';
import { files } from './035-files';
import { classes } from './040-classes';
import { exams } from './050-exams';
import { study } from './060-study';
import { assignments } from './061-assignments';
import { doubts } from './062-doubts';
import { notifications } from './070-notifications';
import { announcements } from './071-announcements';
import { chat } from './072-chat';
import { fees } from './080-fees';
import { movingIn } from './090-moving-in';
import { privacy } from './100-privacy';

/** SQL scripts, applied once each in the order of their names. */
export const migrations = {
  '010-accounts': accounts,
  '020-events': events,
  '030-batches': batches,
  '035-files': files,
  '040-classes': classes,
  '050-exams': exams,
  '060-study': study,
  '061-assignments': assignments,
  '062-doubts': doubts,
  '070-notifications': notifications,
  '071-announcements': announcements,
  '072-chat': chat,
  '080-fees': fees,
  '090-moving-in': movingIn,
  '100-privacy': privacy,
};
