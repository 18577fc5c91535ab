import type { AccountTables } from './accounts';
import type { AssignmentTables } from './assignments';
import type { AnnouncementTables } from './announcements';
import type { BatchTables } from './batches';
import type { ChatTables } from './chat';
import type { ClassTables } from './classes';
import type { DoubtTables } from './doubts';
import type { EventTables } from './events';
import type { ExamTables } from './exams';
import type { FeeTables } from './fees';
import type { FileTables } from './files';
import type { MovingInTables } from './movingIn';
import type { PrivacyTables } from './privacy';
import type { StudyTables } from './study';
import type { NotificationTables } from './notifications';

/** The tables as queries see them: names in camel case, and every timestamp an ISO string. */
export interface Schema
  extends
    AccountTables,
    EventTables,
    BatchTables,
    FileTables,
    ClassTables,
    ExamTables,
    FeeTables,
    MovingInTables,
    StudyTables,
    AssignmentTables,
    DoubtTables,
    NotificationTables,
    AnnouncementTables,
    PrivacyTables,
    ChatTables {}
