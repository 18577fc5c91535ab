import { randomUUID } from 'node:crypto';
import { type ClientSignal, SECOND, type ServerSignal, type Source } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import type { MediaParticipant } from '../../src/core/services';
import { pieceName } from '../recorder/names';
import type { JanusRoom } from './gateway';
import { checkedOffer } from './sdp';

/** A silenced feed stays this long, so that viewers are switched away before it goes and closes their slot. */
const LINGER_MS = 3 * SECOND;
/** With the wait above, this bounds how fast a device can switch its sources on and off. */
const MAX_OPEN = 16;

/** Bits a second that Janus asks a sender to stay under. The app's own limits are lower. */
const CEILINGS: Record<Source, number> = { microphone: 64_000, camera: 800_000, screen: 400_000 };

interface Publication {
  source: Source;
  feed: string;
  state: 'connecting' | 'live' | 'silenced';
  silence: () => Promise<void>;
  end: () => Promise<void>;
}

/** All that one device sends. Each source is a feed of its own, and so a piece of the recording of its own. */
export function createPublications(
  room: JanusRoom,
  { isHost, onFeeds }: MediaParticipant,
  send: (signal: ServerSignal) => void,
) {
  const open = new Set<Publication>();
  let granted: Source[] = [];

  function setState(publication: Publication, state: Publication['state']) {
    const concernsViewers = (publication.state === 'live') !== (state === 'live');
    publication.state = state;
    const live = [...open].filter((each) => each.state === 'live');
    if (concernsViewers) onFeeds(Object.fromEntries(live.map(({ source, feed }) => [source, feed])));
  }

  async function silence(which: (source: Source) => boolean) {
    for (const each of open) if (each.state !== 'silenced' && which(each.source)) await each.silence();
  }

  /** A student's camera is for the teacher alone, so it never reaches the disk. */
  function recordingOf(source: Source, feed: string) {
    const track = isHost ? source : source === 'microphone' && 'question';
    return track ? { record: true, filename: pieceName(track, feed) } : { record: false };
  }

  async function publish({ publication: number, source, sdp }: Extract<ClientSignal, { kind: 'publish' }>) {
    // Not a fault: an honest client's offer can cross the withdrawal of its grant.
    if (!granted.includes(source) || open.size >= MAX_OPEN)
      return send({ kind: 'dropped', publication: number });
    const offer = checkedOffer(sdp, source);
    await silence((other) => other === source);

    const endQuietly = () => void publication.end().catch(noop);
    const handle = await room.session.attach({
      onUp() {
        if (publication.state !== 'connecting') return;
        setState(publication, 'live');
        // Part of the first picture is often missed, and a recording cannot ask for another as a viewer does.
        const askForKeyFrame = () => void handle.ask({ request: 'configure', keyframe: true }).catch(noop);
        if (source !== 'microphone') setTimeout(askForKeyFrame, SECOND).unref();
      },
      onDown: endQuietly,
    });
    const publication: Publication = {
      source,
      feed: randomUUID(),
      state: 'connecting',
      async silence() {
        setState(publication, 'silenced');
        setTimeout(endQuietly, LINGER_MS).unref();
        await handle
          .ask({ request: 'configure', record: false, streams: [{ mid: '0', send: false }] })
          .catch(publication.end);
      },
      async end() {
        if (!open.delete(publication)) return;
        setState(publication, 'silenced');
        send({ kind: 'dropped', publication: number });
        await handle.detach();
      },
    };
    open.add(publication);

    const { sdp: answer = '' } = await handle.ask(
      {
        request: 'joinandconfigure',
        ptype: 'publisher',
        room: room.name,
        id: publication.feed,
        bitrate: CEILINGS[source],
        ...recordingOf(source, publication.feed),
      },
      { type: 'offer', sdp: offer, rid_order: 'lmh' },
    );
    send({ kind: 'published', publication: number, sdp: answer });
  }

  return {
    publish,
    unpublish: (source: Source) => silence((other) => other === source),
    grant(sources: Source[]) {
      granted = sources;
      return silence((source) => !granted.includes(source));
    },
    close: () => Promise.all([...open].map(({ end }) => end())),
  };
}
