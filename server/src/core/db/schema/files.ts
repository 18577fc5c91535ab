import type { FileKind, FilePurpose } from '@online-classes/contract';

export interface FileTables {
  files: {
    id: string;
    ownerId: string | null;
    purpose: FilePurpose;
    name: string;
    size: number;
    folder: string | null;
    kind: FileKind | null;
    type: string | null;
    width: number | null;
    height: number | null;
    touchedAt: string;
    staged: boolean;
  };
  attachments: { holderId: string; fileId: string; position: number };
  playbackPositions: { fileId: string; userId: string; seconds: number; at: string };
}
