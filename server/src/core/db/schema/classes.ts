import type { ClassStatus, LiveClass, RaisedHand, Source } from '@online-classes/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ClassTables {
  classes: {
    id: string;
    batchId: string;
    teacherId: string;
    subject: string;
    title: string;
    startAt: string;
    durationMin: number;
    seriesId: string | null;
    substitute: Generated<boolean>;
    offForHoliday: Generated<boolean>;
    status: Generated<ClassStatus>;
    roomId: string | null;
    hostId: string | null;
    hostSeenAt: string | null;
    startedAt: string | null;
    endedAt: string | null;
    recording: LiveClass['recording'];
    recordingSeconds: number | null;
    notHeld: Generated<boolean>;
    tallied: Generated<boolean>;
  };
  attendanceTallies: { enrolmentId: string; held: number; attended: number };
  classSeats: {
    id: Generated<string>;
    classId: string;
    userId: string;
    sessionId: string | null;
    isHost: boolean;
    joinedAt: string | null;
    seenAt: string | null;
    feeds: Generated<Partial<Record<Source, string>>>;
    issueOrder: GeneratedAlways<number>;
  };
  classRemovals: { classId: string; studentId: string };
  attendance: { classId: string; studentId: string; mode: 'live' | 'recorded'; spans: string };
  handRaises: {
    id: string;
    classId: string;
    studentId: string;
    sessionId: string;
    question: string;
    raisedAt: string;
    state: RaisedHand['state'];
  };
}
