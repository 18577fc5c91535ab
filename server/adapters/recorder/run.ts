import { execa } from 'execa';

export const RECORDER_PROGRAMS = ['nice', 'janus-pp-rec', 'ffmpeg', 'ffprobe'];

export type Run = ReturnType<typeof runnerIn>;

/** Runs programs at the lowest priority, so that a recording takes only the time that classes and tests leave. */
export const runnerIn = (cwd: string, cancelSignal: AbortSignal) => async (program: string, args: string[]) =>
  (await execa('nice', ['-n', '19', program, ...args], { cwd, cancelSignal, stdin: 'ignore' })).stdout;
