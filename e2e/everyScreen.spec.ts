import { join } from 'node:path';
import { demoTour } from '../server/test/tour';
import { expect, LAPTOP, PHONE, test } from './support/fixtures';

const FAILURES =
  /^(No access|Could not load this|This screen could not be shown|अनुमति नहीं है|यह लोड नहीं हो सका|यह स्क्रीन नहीं खुल सकी)$/;

const LOOKS = {
  student: { ...PHONE, colorScheme: 'light', hindi: true },
  parent: { ...PHONE, colorScheme: 'dark', hindi: true },
  teacher: { ...LAPTOP, colorScheme: 'dark' },
  admin: { ...LAPTOP, colorScheme: 'light' },
};

for (const [role, { hindi, ...options }] of Object.entries(LOOKS)) {
  test(`every screen of the ${role} opens from its address, fits and is accessible`, async ({
    open,
    institute,
  }) => {
    test.slow();
    const { user, paths } = (await demoTour(institute))[role];

    const visitor = await open(null, options);
    const { page } = visitor;
    if (hindi) await visitor.choose('हिन्दी');
    await visitor.signIn(user.email);
    await expect(visitor.role('tab', hindi ? 'होम' : 'Home')).toBeVisible();

    for (const [index, path] of paths.entries()) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(visitor.role('heading').first()).toBeVisible();
        await expect(visitor.role('progressbar', /^(Loading|लोड हो रहा है)$/)).toHaveCount(0);
        await visitor.seesNo(FAILURES);
        expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(options.viewport.width);
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: join(process.env.SCREENSHOTS, `${role}-${index + 10}.png`),
          });
        await visitor.findsItAccessible();
      });
    }
  });
}
