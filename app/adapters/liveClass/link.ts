import type { Quality, Slot, Source } from '@online-classes/contract';
import type { ClassTicket, RoomChannel } from '../../src/capabilities';
import type { WebRtc } from './webrtc';

export interface LinkNeeds {
  webRtc: WebRtc;
  ticket: ClassTicket;
  channel: RoomChannel;
  onReady: () => void;
  onReceived: (streams: Partial<Record<Slot, MediaStream>>, quality: Quality) => void;
  onLost: () => void;
}

/** One join's connections to the media server. They close when the channel does. */
export interface Link {
  send: (source: Source, stream: MediaStream | null) => void;
  limitQuality: (limit: Quality) => void;
}

export type OpenLink = (needs: LinkNeeds) => Link;
