import { noop } from 'es-toolkit';
import { ignoring } from '../ignoring';
import { type JanusSession, openSession, VIDEO_ROOM_ERRORS } from './session';

export interface JanusRoom {
  session: JanusSession;
  /** The class's id. */
  name: string;
  /** A feed that never sends anything. Its stream 0 is audio, and 1 is video. */
  placeholder: string;
}

const roomSettings = (name: string) => ({
  room: name,
  is_private: true,
  // Five feeds are live at most, but those that have just stopped or lost their device count too.
  publishers: 64,
  audiocodec: 'opus',
  videocodec: 'vp8',
  opus_fec: true,
  // Without this extension a phone turns its picture upright itself, which the recording needs.
  videoorient_ext: false,
  dummy_publisher: true,
  dummy_streams: [{ codec: 'opus', fmtp: 'useinbandfec=1' }, { codec: 'vp8' }],
  // Relative to the folder that Janus runs in.
  rec_dir: name,
});

/** One Janus server. It is connected to when it is first needed, and again after a loss. */
export function createGateway(url: string, secret: string) {
  let connection: ReturnType<typeof open> | undefined;

  async function open() {
    const session = await openSession(url, secret, () => (connection = undefined));
    const manager = await session.attach().catch((error: unknown) => {
      session.close();
      throw error;
    });
    return { session, manager };
  }
  const connected = () => (connection ??= open());

  return {
    /** Makes the room if it is not there, as after a restart of Janus. */
    async room(name: string): Promise<JanusRoom> {
      const { session, manager } = await connected();
      const list = () => manager.ask({ request: 'listparticipants', room: name });
      let listed = await list().catch(ignoring(VIDEO_ROOM_ERRORS.noSuchRoom));
      if (!listed) {
        await manager
          .ask({ request: 'create', ...roomSettings(name) })
          .catch(ignoring(VIDEO_ROOM_ERRORS.roomExists));
        listed = await list();
      }
      const placeholder = listed.participants?.find(({ dummy }) => dummy)?.id;
      if (!placeholder)
        throw new Error(`Janus at ${url} made no dummy publisher. It must be 1.1.2 or newer.`);
      return { session, name, placeholder };
    },
    async destroyRoom(name: string) {
      const { manager } = await connected();
      await manager.ask({ request: 'destroy', room: name }).catch(ignoring(VIDEO_ROOM_ERRORS.noSuchRoom));
    },
    ping: async () => (await connected()).manager.ask({ request: 'exists', room: 'ping' }),
    close: () => void connection?.then(({ session }) => session.close(), noop),
  };
}
