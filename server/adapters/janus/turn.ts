import { createHmac } from 'node:crypto';
import { HOUR, type IceServer, SECOND } from '@online-classes/contract';

export interface TurnSettings {
  urls: string[];
  secret: string;
}

/** It bounds when a relay can be opened. One that is open stays open. */
export const TURN_LIFETIME_MS = HOUR;

/** Credentials in the form of the TURN REST API, which coturn checks under `use-auth-secret`. */
export function turnServer({ urls, secret }: TurnSettings, holder: string, now: number): IceServer {
  const username = `${Math.floor((now + TURN_LIFETIME_MS) / SECOND)}:${holder}`;
  return { urls, username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}
