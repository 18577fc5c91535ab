import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { type ErrorCode, MINUTE, Refusal, SECOND } from '@online-classes/contract';
import { limitAsync } from 'es-toolkit';
import type { PaperFile, PaperWorker } from '../src/core/paperWorker';

type Task = keyof PaperWorker;
type Reply = { result: never } | { refusal: ErrorCode } | { failure: unknown };

const TIME_LIMIT_MS = 2 * MINUTE;
/** A gigabyte of heap, and a gigabyte and a half for pandoc's WebAssembly. */
const MEMORY_LIMITS = ['--max-old-space-size=1024', '--wasm-max-mem-pages=24576'];

/** One task at a time in one process, which starts on demand and gives its memory back after `idleMs`. */
function lane(entry: URL, task: Task, idleMs: number) {
  const execArgv = [...MEMORY_LIMITS, ...(entry.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [])];
  let running: ChildProcess | undefined;
  let stopping: NodeJS.Timeout | undefined;

  function stopIn(ms: number) {
    clearTimeout(stopping);
    return (stopping = setTimeout(() => running?.kill('SIGKILL'), ms));
  }

  async function ask(input: unknown) {
    if (!running?.connected || running.killed) {
      running = fork(entry, {
        execArgv,
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      });
      running.unref();
      running.channel?.unref();
    }
    stopIn(TIME_LIMIT_MS);
    const settled = new AbortController();
    const replied = once(running, 'message', settled).then(([reply]) => reply as Reply);
    const ended = once(running, 'exit', settled).then(
      // A signal is what either limit ends it with.
      ([code, signal]): Reply =>
        signal ? { refusal: 'paper_too_long' } : { failure: `exit code ${String(code)}` },
    );
    running.send({ task, input });
    return Promise.race([replied, ended]).finally(() => settled.abort());
  }

  return limitAsync(async (input: unknown) => {
    const reply = await ask(input).finally(() => stopIn(idleMs).unref());
    if ('result' in reply) return reply.result;
    throw 'refusal' in reply
      ? new Refusal(reply.refusal)
      : new Error(`The paper worker failed to ${task}`, { cause: reply.failure });
  }, 1);
}

/** `entry` is a program that calls `servePaperTasks`. Previews have a process of their own, so no import delays them. */
export const paperProcess = (entry: URL): PaperWorker => ({
  read: lane(entry, 'read', 5 * SECOND),
  typeset: lane(entry, 'typeset', MINUTE),
});

/** The other end. It gives way to the server on a busy machine, and ends when the server does. */
export function servePaperTasks(worker: PaperWorker) {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  process.on('disconnect', () => process.exit());
  process.on('message', ({ task, input }: { task: Task; input: PaperFile & string[] }) => {
    void worker[task](input)
      .then(
        (result) => ({ result }),
        (failure: unknown) => (failure instanceof Refusal ? { refusal: failure.code } : { failure }),
      )
      .then((reply) => process.send?.(reply));
  });
}
