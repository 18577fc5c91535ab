import { janusLink } from '../adapters/liveClass/janusLink';
import type { OpenLink } from '../adapters/liveClass/link';
import { standInLink } from './standInLink';

/** Follows the dev server, so that one build of the app serves `npm run dev` and `npm run dev:media`. */
export const devLink: OpenLink = (needs) =>
  (needs.ticket.roomId.startsWith('stand-in:') ? standInLink : janusLink)(needs);
