import { expect } from '@playwright/test';

export async function expectMovingPicture(user, label = 'Teacher’s camera') {
  const frames = () =>
    user.page.getByLabel(label).evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
  const before = await frames();
  await expect.poll(frames).toBeGreaterThan(before + 3);
}

/** Waits until that many voices are playing, and sound has really come from each. */
export async function expectVoices({ page }, count) {
  await expect(page.locator('audio')).toHaveCount(count);
  await page.locator('audio').evaluateAll(async (players) => {
    const context = new AudioContext();
    for (const { srcObject } of players) {
      const meter = new AnalyserNode(context, { fftSize: 32_768 });
      context.createMediaStreamSource(srcObject).connect(meter);
      const samples = new Float32Array(meter.fftSize);
      while (!samples.some((sample) => Math.abs(sample) > 0.002)) {
        await new Promise(requestAnimationFrame);
        meter.getFloatTimeDomainData(samples);
      }
    }
    await context.close();
  });
}
