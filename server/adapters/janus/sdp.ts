import type { Source } from '@online-classes/contract';
import { parse, write } from 'sdp-transform';

/**
 * Janus gets a client's description only as we have read it and written it out again, so the two of us cannot
 * read it differently. Candidates are left out: the device calls Janus, and Janus calls no address that a client names.
 */
function cleaned(sdp: string) {
  const description = parse(sdp);
  for (const media of description.media) {
    delete media.candidates;
    delete media.invalid;
  }
  return description;
}

export const checkedAnswer = (sdp: string) => write(cleaned(sdp));

/** An offer must carry its source and nothing else. */
export function checkedOffer(sdp: string, source: Source) {
  const description = cleaned(sdp);
  const [track, ...others] = description.media;
  const kind = source === 'microphone' ? 'audio' : 'video';
  if (track?.type !== kind || String(track.mid) !== '0' || others.length > 0)
    throw new Error(`An offer of a ${source} must hold one ${kind} track, with mid 0`);
  return write(description);
}

/** Browsers can ask for lost sound and Janus can send it again, but each does so only if the other says that it will. */
export function withAudioResending(sdp: string) {
  const description = parse(sdp);
  for (const media of description.media)
    if (media.type === 'audio') media.rtcpFb = media.rtp.map(({ payload }) => ({ payload, type: 'nack' }));
  return write(description);
}
