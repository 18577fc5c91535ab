import type { Storage } from '../src/capabilities';

/** Tells listeners of each write before the write returns, which neither MMKV nor localStorage does. */
export function observable(values: Omit<Storage['values'], 'subscribe'>) {
  const listeners = new Set<(key: string) => void>();
  const announce = (key: string) => [...listeners].forEach((listener) => listener(key));
  return {
    ...values,
    announce,
    set: (key: string, value: string) => {
      values.set(key, value);
      announce(key);
    },
    remove: (key: string) => {
      values.remove(key);
      announce(key);
    },
    subscribe: (listener: (key: string) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
