import type { Page } from '@playwright/test';
import { answerPicker, expect, openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

/** Opens the sheet over a loaded Today, and waits until it has slid in. */
async function openQuickLog(page: Page, contentTestId: string) {
  await page.getByTestId('today.hero').waitFor();
  await page.getByTestId('today.quickLog').click();
  await expect(page.getByTestId(contentTestId).first()).toBeInViewport({ ratio: 1 });
}

test('Today with data', async ({ page }) => {
  await openApp(page, 'demo');
  await page.getByTestId('today.tile.sleep').waitFor();
  await captureState(page, 'today-filled');
  await captureState(page, 'today-filled-end', page.getByText('Water', { exact: true }));
});

test('a day with wearable data only', async ({ page }) => {
  const csv = [
    'personId,date,sleepMinutes,steps,activityMinutes,hrv,rhr',
    'wearer,2026-04-05,415,6120,35,41.5,62',
    'wearer,2026-04-06,,140,0,,',
    'wearer,2026-04-07,462,11850,0,44,61',
    'wearer,2026-04-08,437,3410,0,39.5,63',
  ].join('\n');
  await openApp(page, 'empty');
  await page.getByTestId('dev.handle').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('dev.log.openCsv').click();
  await (
    await fileChooser
  ).setFiles({ name: 'daily.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByTestId('dev.log.wearer').click();
  await page.getByText('Loaded wearer.').waitFor({ state: 'attached' });
  await page.reload();
  await page.getByText('3,410').waitFor();
  await captureState(page, 'today-wearable');
  await page.getByTestId('today.tile.activity').click();
  await page.getByTestId('chart').waitFor();
  await captureState(page, 'day-steps');
});

test('Today on a past day', async ({ page }) => {
  await openApp(page, 'demo');
  await page.getByTestId('today.calendar').click();
  await answerPicker(page, '2026-03-18');
  await page.getByText('How did you feel?').waitFor();
  await captureState(page, 'today-past');
});

test('Today with an empty log', async ({ page }) => {
  await openApp(page, 'empty');
  await page.getByTestId('today.tile.sleep').waitFor();
  await captureState(page, 'today-empty');
  await page.getByTestId('today.mood.4').click();
  await page.getByText(/^Good at/).waitFor();
  await captureState(page, 'today-first-mood');
});

test('Today with long text', async ({ page }) => {
  await openApp(page, 'empty', '/entry/new?type=meal');
  await page
    .getByTestId('meal.name')
    .fill('Slow-roasted aubergine with pomegranate, tahini, toasted pine nuts and flatbread');
  await page.getByTestId('form.save').click();
  await page.getByTestId('toast').waitFor();
  await openApp(page, 'empty');
  await captureState(page, 'today-long-text', page.getByTestId('today.tile.meal'));
  await openQuickLog(page, 'quickLog.suggestion');
  await captureState(page, 'quick-log-long-text');
});

test('Today while loading and after a failed read', async ({ page }) => {
  await openApp(page, 'empty', '/settings');
  await pressDevControls(page, 'dev.sqlFault.stallReads');
  // Turning cycle tracking off discards the day that Today has already loaded.
  await page.getByTestId('settings.cycle').click();
  await page.getByTestId('header.back').click();
  await captureState(page, 'today-loading');
  await pressDevControls(page, 'dev.sqlFault.failReads');
  await page.getByTestId('query.error').waitFor();
  await captureState(page, 'today-error');
});

test('Quick log', async ({ page }) => {
  await openApp(page, 'demo');
  await openQuickLog(page, 'quickLog.suggestion');
  await captureState(page, 'quick-log-filled');
});

test('Quick log for a new user on a past day', async ({ page }) => {
  await openApp(page, 'empty', '/?date=2026-04-07');
  await openQuickLog(page, 'quickLog.empty');
  await captureState(page, 'quick-log-empty');
});

for (const type of ['sleep', 'mood', 'meal', 'activity', 'gut', 'substance', 'weight']) {
  test(`day detail of ${type}`, async ({ page }) => {
    await openApp(page, 'demo', `/metric/${type}?date=2026-04-04`);
    await page.getByTestId('dayDetail.hero').waitFor();
    await page.getByTestId('chart').waitFor();
    await captureState(page, `day-${type}`);
  });
}

test('day detail without data', async ({ page }) => {
  await openApp(page, 'empty', '/metric/sleep');
  await page.getByTestId('dayDetail.empty').waitFor();
  await captureState(page, 'day-empty');
});
