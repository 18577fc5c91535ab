// An upload URL can write until it expires, so it only ever points into the staging area. Each check of what
// arrived works in a folder of its own, and the file's row names the one that passed.

export const stagingFolder = (fileId: string) => `staging/${fileId}`;
export const homeFolder = (fileId: string) => `files/${fileId}`;
export const newFolder = (fileId: string) => `${homeFolder(fileId)}/${crypto.randomUUID()}`;

export const contentKey = (folder: string) => `${folder}/content`;
export const thumbnailKey = (folder: string) => `${folder}/thumbnail`;
