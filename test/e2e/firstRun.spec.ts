import type { Page } from '@playwright/test';
import { expect, openApp, test } from './preview';

/** The carousel turns a page by velocity, so each event has its own timestamp, whatever the load. */
async function flingLeft(page: Page) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const types = ['mousePressed', ...Array(8).fill('mouseMoved'), 'mouseReleased'];
  for (const [index, type] of types.entries()) {
    await session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: 380 - index * 30,
      y: 400,
      timestamp: startSeconds + index * 0.016,
    });
  }
}

test('a swipe and the Continue button move through the same cards', async ({ page }) => {
  await openApp(page, null, '/history');

  await page.getByText('Small pieces.').waitFor();
  await flingLeft(page);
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
