import { expect, openApp, test } from './preview';

test('scrolling loads earlier pages and keeps few rows mounted', async ({ page }) => {
  await openApp(page, 'demo', '/history');
  await page.getByTestId('history.list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('heading', { name: /2[0-5] Mar/ }).first()).toBeAttached({
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
  expect(await page.getByTestId(/^entry\.row\./).count()).toBeLessThan(60);
});
