import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { vi } from 'vitest';
import which from 'which';

async function freePorts(names) {
  const holders = names.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(holders.map((holder) => once(holder, 'listening')));
  const ports = Object.fromEntries(names.map((name, index) => [name, holders[index].address().port]));
  await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
  return ports;
}

/** SeaweedFS, a real S3 server, on loopback and with one empty bucket. */
export async function startSeaweed() {
  const program = await which('weed').catch(() =>
    Promise.reject(new Error('Put SeaweedFS’s `weed` on PATH.')),
  );
  const dir = await mkdtemp(join(tmpdir(), 'online-classes-s3-'));
  const keys = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }];
  await writeFile(
    join(dir, 's3.json'),
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );

  const ports = await freePorts(
    ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]),
  );
  const flags = {
    dir,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.telemetry': false,
    ...ports,
  };
  const weed = spawn(
    program,
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    { cwd: dir, stdio: 'ignore' },
  );
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    await rm(dir, { recursive: true });
  }

  const settings = {
    bucket: 'files',
    region: 'ap-south-1',
    endpoint: `http://127.0.0.1:${ports['s3.port']}`,
    ...keys,
  };
  const client = new S3({ ...settings, credentials: keys, forcePathStyle: true });
  try {
    await vi.waitFor(() => client.createBucket({ Bucket: settings.bucket }), {
      timeout: 90_000,
      interval: 250,
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { settings, stop };
}
