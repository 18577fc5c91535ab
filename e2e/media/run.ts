import { runInPrivateNetwork } from '../../server/dev/privateNetwork';

process.exitCode = await runInPrivateNetwork([
  'playwright',
  'test',
  '-c',
  'e2e/media',
  ...process.argv.slice(2),
]);
