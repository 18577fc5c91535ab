import type { Permissions } from '../../src/capabilities';

export const permissions: Permissions = {
  // A browser asks only when something is captured, so this captures and stops at once.
  async request(permission) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        permission === 'camera' ? { video: true } : { audio: true },
      );
      for (const track of stream.getTracks()) track.stop();
      return true;
    } catch {
      return false;
    }
  },
};
