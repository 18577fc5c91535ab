import { QueryObserver } from '@tanstack/react-query';
import { memoryStorage } from '../../test/storage';
import { createQueryCache } from './queryCache';
import { createStore } from './store';

async function aSlowRead() {
  const cache = createQueryCache(createStore(memoryStorage(), 'account/'));
  await jest.advanceTimersByTimeAsync(0);
  const replies = [];
  const read = { queryKey: ['exams', 'list'], queryFn: () => new Promise((reply) => replies.push(reply)) };
  async function answer(data) {
    replies.shift()(data);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { cache, read, answer, state: () => cache.client.getQueryState(read.queryKey) };
}

test('a first read that a change overtakes is shown, and then read again', async () => {
  const { cache, read, answer, state } = await aSlowRead();
  new QueryObserver(cache.client, read).subscribe(() => {});
  cache.invalidate(['exams']);

  await answer('before');
  expect(state().data).toBe('before');
  await answer('after');
  expect(state().data).toBe('after');
});

test('a read ahead that a change overtakes does not count as fresh', async () => {
  const { cache, read, answer, state } = await aSlowRead();
  cache.client.setQueryData(read.queryKey, 'stored', { updatedAt: 1 });
  cache.client.prefetchQuery(read);
  cache.invalidate(['exams']);

  await answer('before');
  expect(state()).toMatchObject({ data: 'before', isInvalidated: true });
});
