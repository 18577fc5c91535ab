import { expect } from '@playwright/test';
import { notebookPage } from '../../server/dev/demo/papers';

export const aFileOf = (name, content, mimeType = 'application/octet-stream') => ({
  name,
  mimeType,
  buffer: Buffer.from(content),
});

export const aPage = async (name = 'page.jpg') => aFileOf(name, await notebookPage(['F = ma']), 'image/jpeg');

export async function pickFiles(user, button, ...files) {
  const choosing = user.page.waitForEvent('filechooser');
  await user.press(button);
  await (await choosing).setFiles(files);
}

/** A picture's `img` is there before it has loaded, so this waits for its pixels. */
export async function seesPicture(user, label) {
  const image = user.role('button', `Enlarge: ${label}`).last().locator('img');
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

export const INSTALLABLE = { serviceWorkers: 'allow' };

export const untilInstalled = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);
