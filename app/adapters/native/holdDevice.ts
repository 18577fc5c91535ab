import { AppRegistry } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { askForBluetooth } from './permissions';

/** As for a video call: the screen stays on, and the sound goes to the loudspeaker unless there are earphones. */
const startCall = () => InCallManager.start({ media: 'video' });

/** Call it once, as the bundle loads. */
export function createHoldDevice() {
  let released = Promise.resolve();
  // Android's `LiveClassService` runs this when the app leaves the front, and stops when it resolves.
  AppRegistry.registerHeadlessTask('liveClass', () => () => released);

  return () => {
    const holding = new AbortController();
    released = new Promise((resolve) => holding.signal.addEventListener('abort', () => resolve()));
    startCall();
    void askForBluetooth().then((newlyGranted) => {
      if (!newlyGranted || holding.signal.aborted) return;
      // The library checks for the permission only as it starts.
      InCallManager.stop();
      startCall();
    });

    return () => {
      holding.abort();
      InCallManager.stop();
    };
  };
}
