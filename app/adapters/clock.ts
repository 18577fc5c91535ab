import type { DeviceClock } from '../src/capabilities';

export const deviceClock: DeviceClock = { wall: () => Date.now(), monotonic: () => performance.now() };
