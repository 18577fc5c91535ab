import { createStorage } from './storage';

// Under Jest, MMKV swaps in its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('./fileShelf', () => ({ createFileShelf: jest.fn() }));

test('values are kept at once, and each change is announced before the write returns', () => {
  const { values } = createStorage();
  const heard = [];
  values.subscribe((key) => heard.push(values.get(key)));
  values.set('answer', 'B');
  expect(values.keys()).toEqual(['answer']);
  values.remove('answer');
  expect(heard).toEqual(['B', undefined]);
});

test('documents are kept apart from values, and a failed write rejects', async () => {
  const { values, documents } = createStorage();
  await documents.set('paper', '{}');
  expect([await documents.get('paper'), await documents.get('other'), values.keys()]).toEqual([
    '{}',
    undefined,
    [],
  ]);
  await expect(documents.set('', '{}')).rejects.toThrow();
});
