import { expect, openApp, test } from './preview';

test('sets a score by a touch on the first step of an untouched slider', async ({ page }) => {
  await openApp(page, 'empty', '/entry/new?type=mood');

  await page.getByTestId('mood.energy').click({ position: { x: 10, y: 10 } });

  await expect(page.getByText('1 · Drained')).toBeVisible();
});

test('scrolls back to an error above the visible part of a form', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, 'empty', '/entry/new?type=mood');
  await page.getByTestId('form.note').fill('Long day');

  await page.getByTestId('form.save').click();

  await expect(page.getByText('Choose how you feel.')).toBeInViewport();
});
