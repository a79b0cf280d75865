import type { Locator } from '@playwright/test';
import { expect, openApp, test } from './preview';

const MAX_TAP_COUNT = 22;
const DAY_MS = 24 * 60 * 60 * 1000;
/** The clock starts at 18:48; this makes it 21:48 on the next day. */
const NEXT_EVENING_SHIFT_MS = DAY_MS + DAY_MS / 8;

test('a returning user logs a whole day in the evening without typing', async ({ page }) => {
  await openApp(page, 'demo');
  await page.getByTestId('today.tile.sleep').waitFor();
  await page.evaluate((shiftMs) => {
    const key = 'tessera.dev.clockShiftMs';
    localStorage.setItem(key, String(Number(localStorage.getItem(key)) + shiftMs));
  }, NEXT_EVENING_SHIFT_MS);
  await page.reload();
  await expect(page.getByText('Nothing logged yet — tap a tile or the mic.')).toBeVisible();

  let tapCount = 0;
  const tapTarget = async (target: Locator | string) => {
    await (typeof target === 'string' ? page.getByTestId(target) : target).click();
    tapCount += 1;
  };

  await tapTarget('today.mood.4');
  for (const text of ['Breakfast', 'Lunch', 'Dinner', 'Coffee', 'Coffee']) {
    await tapTarget('today.quickLog');
    await tapTarget(page.getByTestId('quickLog.suggestion').filter({ hasText: text }).first());
    await expect(page.getByTestId('quickLog')).toBeHidden();
  }
  await tapTarget('today.add.sleep');
  await tapTarget('form.save');
  await tapTarget('today.add.gut');
  await tapTarget('gut.bristol.4');
  await tapTarget('form.save');
  await tapTarget('today.add.weight');
  await tapTarget('form.save');
  await expect(page.getByTestId('today.tile.weight')).toContainText('kg');
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);

  await page.reload();
  const expectedTileTexts = {
    mood: /4 Good/,
    meal: /3 meals/,
    substance: /190 mg/,
    sleep: /\d h \d+ m/,
    gut: /Type 4/,
    weight: /6\d(\.\d)? kg/,
  };
  for (const [dimension, expectedText] of Object.entries(expectedTileTexts)) {
    await expect(page.getByTestId(`today.tile.${dimension}`)).toContainText(expectedText);
  }
  await page.getByTestId('today.tile.meal').click();
  await expect(page.getByTestId('entry.row.meal')).toHaveText([
    /Breakfast.*0[78]:\d\d$/,
    /Lunch.*1[23]:\d\d$/,
    /Dinner.*1[89]:\d\d$/,
  ]);
  await page.getByTestId('header.back').click();
  await page.getByTestId('today.tile.substance').click();
  await expect(page.getByTestId('entry.row.substance')).toHaveText([/0[78]:\d\d$/, /1[0-4]:\d\d$/]);
});
