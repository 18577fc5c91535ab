import type { Generated } from 'kysely';

export interface ChatTables {
  threads: {
    id: Generated<string>;
    parentId: string;
    teacherId: string;
    studentId: string;
    messageCount: Generated<number>;
    lastMessageAt: string | null;
  };
  messages: {
    id: string;
    threadId: string;
    number: number;
    senderId: string;
    text: string;
    sentAt: string;
    readAt: string | null;
  };
}
