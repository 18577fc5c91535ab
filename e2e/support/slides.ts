import type { Page } from '@playwright/test';

/** Chromium is started so that it shares the tab of this title without asking. */
export const SLIDES_TITLE = 'Slides';

const LINES = [
  'Static friction matches the applied force, up to μ times the normal force.',
  'Kinetic friction is smaller, and hardly changes with speed.',
  'A 4 kg block lies on a 30° slope, where μ = 0.35. Does it slide?',
  'Resolve the weight along the slope, mg sin θ, and across it, mg cos θ.',
  'It slides when tan θ is greater than μ, whatever its mass.',
  'Then a = g (sin θ − μ cos θ) = 1.93 m/s², down the slope.',
];

function slide(number: number) {
  const points = LINES.map((_, index) => `<li>${LINES[(index + number) % LINES.length] ?? ''}</li>`);
  return `<title>${SLIDES_TITLE}</title>
    <body style="font: 24px/2.6 sans-serif; margin: 40px 80px"><h1>Friction ${number + 1}</h1><ul>${points.join('')}</ul>`;
}

/** Opens still slides in a second tab, and shares that tab from a teacher's Live Room. */
export async function shareSlides(room: Page) {
  const tab = await room.context().newPage();
  let shown = 0;
  await tab.setViewportSize({ width: 1280, height: 720 });
  await tab.setContent(slide(shown));
  await room.getByRole('button', { name: 'Share screen' }).click();
  await room.getByLabel('Teacher’s screen').waitFor();
  return { tab, next: () => tab.setContent(slide(++shown)) };
}
