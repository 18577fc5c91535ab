/** The files and folders that exist. They have no content. */
export const paths = new Set();

/** Stands in for react-native-blob-util. */
export const blobUtil = {
  fetch: jest.fn(),
  config: () => blobUtil,
  wrap: (path) => `wrapped:${path}`,
  ios: { excludeFromBackupKey: jest.fn(async () => {}) },
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path) => paths.has(path),
    mkdir: async (path) => (paths.has(path) ? Promise.reject(new Error('EEXIST')) : paths.add(path)),
    cp: async (_, to) => paths.add(to),
    mv: async (_, to) => paths.add(to),
    unlink: jest.fn(async (path) => paths.delete(path)),
    ls: async (folder) => [...paths].flatMap((path) => path.split(`${folder}/`).slice(1)),
    stat: async () => ({ size: 900 }),
  },
};
