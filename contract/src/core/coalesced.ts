/**
 * Runs `work` one at a time. However many calls arrive during a run, they share one more run after it,
 * so a call's promise always stands for a run that began after the call.
 */
export function coalesced(work: () => Promise<void>) {
  let running: Promise<unknown> = Promise.resolve();
  let queued: Promise<void> | undefined;
  return () => {
    if (!queued) {
      queued = running.then(() => {
        queued = undefined;
        return work();
      });
      running = Promise.allSettled([queued]);
    }
    return queued;
  };
}
