import { expect, openApp, test } from './preview';

test.use({ permissions: ['camera'] });

test("takes a photo with Chromium's fake camera and saves the meal", async ({ page }) => {
  await openApp(page, 'empty', '/settings/ai');
  await page.getByTestId('ai.consent').click();
  await expect(page.getByTestId('ai.consent')).toBeChecked();
  await page.goto('/entry/new?type=meal');

  await page.getByTestId('meal.photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByTestId('photo.capture').click();
  await page.getByTestId('photo.analyse').click();
  await expect(page.getByTestId('meal.item')).toHaveCount(3);
  await page.getByTestId('meal.keepPhoto').click();
  await page.getByTestId('form.save').click();

  await page.getByTestId('tab.history').click();
  await page.getByRole('button', { name: /Salmon.*from a photo/ }).click();
  const image = page.getByAltText('Photo of the meal');
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg;base64,\/9j\//);
  const longEdgePx = await image.evaluate((element: HTMLImageElement) =>
    Math.max(element.naturalWidth, element.naturalHeight),
  );
  expect(longEdgePx).toBeGreaterThan(0);
  expect(longEdgePx).toBeLessThanOrEqual(1024);
});
