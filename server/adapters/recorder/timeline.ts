import { sortBy, uniq } from 'es-toolkit';
import type { Track } from './names';

export const FRAMES_PER_SECOND = 12;

/** A time in which nothing at all was sent, as while the teacher was cut off, is shortened to this. */
const LONGEST_HOLE_SECONDS = 1;

/** Times are in seconds. */
export interface Piece {
  file: string;
  track: Track;
  start: number;
  end: number;
  /** Its last picture stays until then, as far as the class went on. */
  heldUntil?: number;
}

/** A run of frames, `to` not included, in which the same pictures are on. */
export interface Scene {
  from: number;
  to: number;
  camera?: Piece;
  screen?: Piece;
}

export const isPicture = (track: Track) => track === 'camera' || track === 'screen';

export const frameAt = (seconds: number) => Math.round(seconds * FRAMES_PER_SECOND);

export const endOf = (pieces: Piece[]) => Math.max(...pieces.map(({ end }) => end));

/** Moves pieces from the wall clock onto the recording's own, in order, with no two of one track overlapping. */
export function arrange(recorded: Piece[]): Piece[] {
  const inOrder = sortBy(recorded, ['start']);
  const classEnd = endOf(recorded);
  let skipped = inOrder[0]?.start ?? 0;
  let reached = skipped;

  return inOrder.map(({ heldUntil = 0, ...piece }, index) => {
    const successor = inOrder.slice(index + 1).find(({ track }) => track === piece.track);
    const end = Math.min(Math.max(piece.end, heldUntil), successor?.start ?? classEnd);
    skipped += Math.max(0, piece.start - reached - LONGEST_HOLE_SECONDS);
    reached = Math.max(reached, end);
    return { ...piece, start: piece.start - skipped, end: end - skipped };
  });
}

/** Cuts the whole recording wherever a picture starts or stops. */
export function scenesOf(pieces: Piece[]): Scene[] {
  const edges = pieces.filter(({ track }) => isPicture(track)).flatMap(({ start, end }) => [start, end]);
  const cuts = uniq([0, ...edges, endOf(pieces)].map(frameAt)).sort((a, b) => a - b);

  return cuts.slice(1).map((to, index) => {
    const from = cuts[index] ?? 0;
    const on = (track: Track) =>
      pieces.find(
        (piece) => piece.track === track && frameAt(piece.start) <= from && to <= frameAt(piece.end),
      );
    return { from, to, camera: on('camera'), screen: on('screen') };
  });
}
