import type { AnnouncementType } from '@online-classes/contract';

export interface AnnouncementTables {
  announcements: {
    id: string;
    authorId: string;
    type: AnnouncementType;
    title: string;
    body: string;
    createdAt: string;
    editedAt: string | null;
  };
  announcementBatches: { announcementId: string; batchId: string };
  announcementReads: { announcementId: string; userId: string };
}
