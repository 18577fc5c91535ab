import { createMMKV } from 'react-native-mmkv';
import type { Storage } from '../../src/capabilities';
import { observable } from '../observable';
import { createFileShelf } from './fileShelf';

const promised = <Result>(work: () => Result) => new Promise<Result>((resolve) => resolve(work()));

/** Two files, so that rewriting the large query cache never touches the one that holds unsent answers. */
export function createStorage(): Storage {
  const values = createMMKV({ id: 'values' });
  const documents = createMMKV({ id: 'documents' });
  return {
    values: observable({
      get: (key) => values.getString(key),
      set: (key, value) => values.set(key, value),
      remove: (key) => void values.remove(key),
      keys: () => values.getAllKeys(),
    }),
    documents: {
      get: (key) => promised(() => documents.getString(key)),
      set: (key, value) => promised(() => documents.set(key, value)),
      remove: (key) => promised(() => void documents.remove(key)),
      keys: () => promised(() => documents.getAllKeys()),
    },
    files: createFileShelf(),
    exclusively: (_, work) => work(),
  };
}
