import { join } from 'node:path';
import { execa } from 'execa';

/** Gives Chromium's option for a camera that takes all the bits it is allowed, which its own test picture does not. */
export async function busyCameraIn(folder: string) {
  const file = join(folder, `camera-${process.pid}.y4m`);
  const movingAndGrainy = 'testsrc2=size=640x360:rate=15:duration=6,noise=alls=8:allf=t';
  await execa('ffmpeg', ['-f', 'lavfi', '-i', movingAndGrainy, '-pix_fmt', 'yuv420p', file]);
  return `--use-file-for-fake-video-capture=${file}`;
}
