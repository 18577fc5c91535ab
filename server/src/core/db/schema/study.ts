import type { Generated } from 'kysely';

export interface StudyTables {
  chapters: { id: string; courseId: string; title: string; position: Generated<number> };
  materials: {
    id: string;
    chapterId: string;
    title: string;
    fileId: string | null;
    url: string | null;
    position: Generated<number>;
    updatedAt: string;
  };
  materialViews: { materialId: string; studentId: string };
}
