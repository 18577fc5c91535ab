/** A phone's notification tray and alarms, on the test's clock. Like the real ones, they outlive the app. */
export function phoneAlerts() {
  const timers = new Map();
  let listener;

  function cancel(key) {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }

  const alerts = {
    state: 'granted',
    /** Every alert that has appeared, in order. */
    shown: [],
    bodies: () => alerts.shown.map(({ body }) => body),
    tap: ({ subject }) => listener(subject),

    permission: async () => alerts.state,
    ask: async () => void (alerts.state = 'granted'),
    openSettings: async () => {},
    show: async (alert) => alerts.state === 'granted' && alerts.shown.push(alert) > 0,
    onTap(next) {
      listener = next;
      return () => {};
    },
    clear: async () => [...timers.keys()].forEach(cancel),
    subscribe: null,
    alarms: {
      pending: async () => [...timers.keys()],
      cancel: async (key) => cancel(key),
      async set(alert, at) {
        cancel(alert.key);
        function ring() {
          timers.delete(alert.key);
          alerts.shown.push(alert);
        }
        timers.set(alert.key, setTimeout(ring, at - Date.now()));
      },
    },
  };
  return alerts;
}
