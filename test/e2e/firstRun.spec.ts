import { expect, openApp, test } from './preview';

test('a swipe and the Continue button move through the same cards', async ({ page }) => {
  await openApp(page, null, '/history');

  await page.getByText('Small pieces.').waitFor();
  await page.mouse.move(380, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();

  await page.getByTestId('onboarding.continue').click();
  await expect(page.getByTestId('ai.consent')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('ai.consent')).not.toBeChecked();
});

test('a double tap on Continue keeps the card and the step number together', async ({ page }) => {
  await openApp(page, null);

  await page.getByTestId('onboarding.continue').dblclick({ delay: 40 });

  await expect(page.getByTestId('ai.consent')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
});
