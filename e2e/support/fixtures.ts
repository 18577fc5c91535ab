import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startInstitute, testClock } from '../../server/test/institute';

export { expect };

export const PHONE = { viewport: { width: 360, height: 740 } };
export const LAPTOP = { viewport: { width: 1280, height: 800 } };

/** A page, with the few verbs that a person has. Each looks only at what is in view. */
export function asUser(page) {
  const exactly = (name) => ({ name, exact: typeof name === 'string' });
  const user = {
    page,
    role: (role, name) => page.getByRole(role, name && exactly(name)),
    text: (text) => page.getByText(text).filter({ visible: true }),
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    // The last one, since a dialog's button comes after the screen's button of the same name.
    press: (name) => user.role('button', name).last().click(),
    choose: (name) => user.role('radio', name).click(),
    tick: (name) => user.role('checkbox', name).click(),
    fill: (label, text) => user.field(label).fill(text),
    sees: (text) => expect(user.text(text).first()).toBeVisible(),
    seesNo: (text) => expect(user.text(text)).toHaveCount(0),
    /** Opens a section from the sidebar, the tab bar or More. */
    async goTo(section) {
      await expect(user.role('tab', 'Home')).toBeVisible();
      if (await user.role('tab', section).isVisible()) return user.role('tab', section).click();
      await user.role('tab', 'More').click();
      await user.press(section);
    },
    async signIn(email) {
      await user.press('Sign in with Google');
      await user.fill('Any other e-mail', email);
      await page.keyboard.press('Enter');
    },
    /** Kills the app, lets `meanwhile` happen, and opens the app again at the same address. */
    async reopen(meanwhile) {
      const [context, url] = [page.context(), page.url()];
      await page.close();
      await meanwhile?.();
      const next = await context.newPage();
      await next.goto(url);
      return asUser(next);
    },
    setOffline: (offline) => page.context().setOffline(offline),
    async findsItAccessible() {
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect(grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    },
  };
  return user;
}

export const test = base.extend({
  /** `entry` is the web entry point to serve. The rest is handed to the server. */
  setup: [{}, { option: true }],

  async institute({ setup: { entry = 'dev', ...services } }, use) {
    const institute = await startInstitute({
      webApp: join(process.env.WEB_APPS, entry),
      clock: testClock(Date),
      ...services,
    });
    await use(institute);
    await institute.stop();
  },

  /** Uncaught errors, and whatever the content policy blocked. Any that a test leaves here fail it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async crashes({}, use) {
    const crashes = [];
    await use(crashes);
    expect(crashes).toEqual([]);
  },

  /** Opens the app on a device of its own, signed in if a person is given. */
  async open({ browser, institute, crashes }, use) {
    const contexts = [];
    await use(async (person, { path = '/', before, ...options } = {}) => {
      const size = ['teacher', 'admin'].includes(person?.role) ? LAPTOP : PHONE;
      // Far from India, to show that times do not follow the device's zone.
      const context = await browser.newContext({
        baseURL: institute.url,
        timezoneId: 'America/Denver',
        permissions: ['camera', 'microphone'],
        // Installing fetches the whole app, so only the tests that need it allow it.
        serviceWorkers: 'block',
        ...size,
        ...options,
      });
      contexts.push(context.on('weberror', (crash) => crashes.push(crash.error().stack)));
      context.on(
        'console',
        (line) => /Content.Security.Policy/.test(line.text()) && crashes.push(line.text()),
      );
      const user = asUser(await context.newPage());
      await before?.(user.page);
      await user.page.goto(path);
      if (person) await user.signIn(person.email);
      return user;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
