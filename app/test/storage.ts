import { observable } from '../adapters/observable';

export function memoryStorage() {
  const [values, documents] = [new Map(), new Map()];
  return {
    values: observable({
      get: (key) => values.get(key),
      set: (key, value) => values.set(key, value),
      remove: (key) => values.delete(key),
      keys: () => [...values.keys()],
    }),
    documents: {
      get: async (key) => documents.get(key),
      set: async (key, value) => void documents.set(key, value),
      remove: async (key) => void documents.delete(key),
      keys: async () => [...documents.keys()],
    },
    exclusively: (_, work) => work(),
  };
}
