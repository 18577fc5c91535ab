import { observable } from '../adapters/observable';

const asyncMap = (map = new Map()) => ({
  get: async (key) => map.get(key),
  set: async (key, value) => void map.set(key, value),
  remove: async (key) => void map.delete(key),
  keys: async () => [...map.keys()],
});

export function memoryStorage() {
  const values = new Map();
  return {
    values: observable({
      get: (key) => values.get(key),
      set: (key, value) => values.set(key, value),
      remove: (key) => values.delete(key),
      keys: () => [...values.keys()],
    }),
    documents: asyncMap(),
    files: asyncMap(),
    exclusively: (_, work) => work(),
  };
}
