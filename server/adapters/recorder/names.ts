/** What a raw piece holds: one of the host's sources, or a student's voice. */
const TRACKS = ['microphone', 'camera', 'screen', 'question'] as const;
export type Track = (typeof TRACKS)[number];

/** Janus adds the kind of media and `.mjr` to it, and `.tmp` for as long as it is writing. */
export const pieceName = (track: Track, feed: string) => `${track}-${feed}`;

export const trackOf = (fileName: string) =>
  /\.mjr(\.tmp)?$/.test(fileName) ? TRACKS.find((track) => fileName.startsWith(`${track}-`)) : undefined;
