import type { Capabilities } from './capabilities';
import { createDevice } from './core/device';
import { queuedSubmissions } from './features/assignments/queue';
import { queuedMessages } from './features/chat/messageQueue';
import { watchedMinutes } from './features/classes/recording/watching';
import { queuedDoubts, queuedReplies } from './features/doubts/queue';
import { attemptSteps } from './features/exams/attempt/answerQueue';
import { playbackPositions } from './features/files/player/positions';
import { readHomeAhead } from './features/home/readAhead';

/** Every kind of write that waits for the network. */
const QUEUED_WRITES = [
  attemptSteps,
  playbackPositions,
  watchedMinutes,
  queuedSubmissions,
  queuedDoubts,
  queuedReplies,
  queuedMessages,
];

/** The half of the app that draws nothing. A browser runs it while the other half is still on its way. */
export function startDevice(capabilities: Capabilities) {
  const device = createDevice(capabilities, QUEUED_WRITES);
  const signedIn = device.signedIn.getState();
  return {
    ...device,
    restoring: Promise.resolve(signedIn?.account.cache.restoring),
    readingAhead: signedIn?.user.role === 'student' ? readHomeAhead(signedIn.account) : Promise.resolve(),
  };
}
