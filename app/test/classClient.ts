/** A class client that has every feed at once. */
export function aClassClient() {
  const sending = { microphone: false, camera: false, screen: false };
  let onMedia, onCount;
  async function capture(changes) {
    const on = Object.keys(Object.assign(sending, changes)).filter((source) => sending[source]);
    const feeds = (names) => Object.fromEntries(names.map((id) => [id, { id }]));
    onMedia({ own: feeds(on), received: feeds(['camera', 'screen']), quality: 'high' });
  }
  return {
    sending,
    join: jest.fn(async (_, channel) => {
      channel.onParticipantCount(onCount);
      await capture();
    }),
    limitQuality: jest.fn(),
    watchLevel: jest.fn(),
    leave: jest.fn(),
    mute: () => capture({ microphone: false }),
    unmute: () => capture({ microphone: true }),
    setCamera: (camera) => capture({ camera }),
    sendData: jest.fn(),
    onData: jest.fn(),
    onLost: jest.fn(),
    onMedia: (listener) => (onMedia = listener),
    onParticipantCount: (listener) => (onCount = listener),
  };
}
