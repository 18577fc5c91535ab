import { execa } from 'execa';

/** Runs an entry point from its source, with these settings and no others. */
export const run = (args, env) =>
  execa(process.execPath, ['--import', 'tsx', ...args], { env, extendEnv: false, reject: false });
