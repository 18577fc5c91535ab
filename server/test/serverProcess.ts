import { fork } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Another server of the institute, in a process of its own. Its clock stands at the institute's present time. */
export async function startServerProcess({ databaseUrl, filesFolder, clock }) {
  const main = new URL('./serverMain.ts', import.meta.url);
  const child = fork(main, [databaseUrl, filesFolder, clock.in(0)], { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), exited);
  onTestFinished(kill);

  const failed = exited.then(() => Promise.reject(new Error('The server process did not start')));
  const [url] = await Promise.race([once(child, 'message'), failed]);
  return { url, kill };
}
