import { MINUTE, Refusal, Unreachable } from '@online-classes/contract';
import fc from 'fast-check';
import { memoryStorage } from '../../test/storage';
import { createOutbox } from './outbox';
import { createStore } from './store';

function launch(storage, send) {
  const handler = { kind: 'note', send: (_, [entry]) => send(entry).then(() => 'sent') };
  const outbox = createOutbox(createStore(storage, 'account/'));
  const { stop } = outbox.startSending(null, [handler], storage.exclusively);
  return {
    ...outbox,
    stop,
    add: (lane, payload) => outbox.add(handler, lane, payload),
    held: () => outbox.entries.getState(),
  };
}

test('through any run of failures, lost replies and restarts, every entry arrives, in its lane’s order', async () => {
  const steps = fc.array(fc.constantFrom('left', 'right', 'restart', 'wait'), { maxLength: 30 });
  const faults = fc.array(fc.constantFrom('none', 'offline', 'reply lost', 'server_error', 'not_signed_in'), {
    maxLength: 15,
  });
  await fc.assert(
    fc.asyncProperty(steps, faults, async (script, [...pending]) => {
      const storage = memoryStorage();
      const [added, arrived] = [
        { left: [], right: [] },
        { left: new Set(), right: new Set() },
      ];
      async function send({ lane, payload }) {
        const fault = pending.shift() ?? 'none';
        if (fault === 'none' || fault === 'reply lost') arrived[lane].add(payload);
        if (fault !== 'none') throw fault.includes('_') ? new Refusal(fault) : new Unreachable();
      }

      let outbox = launch(storage, send);
      for (const [index, step] of script.entries()) {
        if (step === 'wait') await jest.advanceTimersByTimeAsync(1500);
        else if (step === 'restart') outbox = (outbox.stop(), launch(storage, send));
        else outbox.add(step, (added[step][added[step].length] = index));
      }
      await jest.advanceTimersByTimeAsync(10 * MINUTE);
      outbox.stop();
      expect({ left: [...arrived.left], right: [...arrived.right] }).toEqual(added);
      expect(storage.values.keys()).toEqual([]);
    }),
  );
});

test('a lane that hangs delays no other', async () => {
  const outbox = launch(memoryStorage(), ({ lane }) =>
    lane === 'upload' ? new Promise(() => {}) : Promise.resolve(),
  );
  outbox.add('upload', 1);
  outbox.add('answers', 2);
  await jest.advanceTimersByTimeAsync(0);
  expect(outbox.held()).toMatchObject([{ lane: 'upload' }]);
});

test('a refused entry stays with its reason, unsent, until it is retried', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Refusal('no_access')).mockResolvedValue();
  const outbox = launch(memoryStorage(), send);
  outbox.add('lane', 1);
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect([outbox.held()[0].refusal, send.mock.calls.length]).toEqual(['no_access', 1]);

  outbox.retry(outbox.held());
  await jest.advanceTimersByTimeAsync(0);
  expect(outbox.held()).toEqual([]);
});
