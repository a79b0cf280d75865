import { expect, openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

const CHARTS = {
  'one-metric': '',
  'two-metrics': 'metric=sleepMinutes&secondMetric=caffeineMg',
  week: 'metric=mood&secondMetric=stress&days=7',
  gaps: 'metric=weightKg&secondMetric=steps&days=90',
  tag: 'metric=trigger.dairy&secondMetric=bloating',
  'time-of-day': 'metric=lastCaffeineTime&secondMetric=glucose',
  'not-enough-data': `metric=substance.${'very long medication name '.repeat(4)}&secondMetric=rhr`,
};

for (const [name, params] of Object.entries(CHARTS)) {
  test(`chart: ${name}`, async ({ page }) => {
    await openApp(page, 'demo', `/trends?${params}`);
    await page.getByTestId('trends.metric').waitFor();
    await expect(page.getByTestId('skeleton')).toHaveCount(0);
    await captureState(page, `trends-${name}`);
  });
}

test('a year', async ({ page }) => {
  await openApp(page, 'year', '/trends?metric=sleepMinutes&secondMetric=weightKg&days=365');
  await page.getByTestId('chart').waitFor();
  await expect(page.getByTestId('skeleton')).toHaveCount(0);
  await captureState(page, 'trends-year');
  await captureState(page, 'trends-overview', page.getByTestId('trends.row.rhr'));
});

test('metric picker', async ({ page }) => {
  await openApp(page, 'demo', '/trends?metric=mood&secondMetric=sleepQuality');
  await page.getByTestId('trends.secondMetric').click();
  await page.getByTestId('metricPicker.search').waitFor();
  await captureState(page, 'trends-picker');
  await page.getByTestId('metricPicker.search').fill('zebra');
  await captureState(page, 'trends-picker-no-matches');
});

test('empty, loading and error', async ({ page }) => {
  await openApp(page, 'empty', '/trends');
  await page.getByTestId('trends.empty').waitFor();
  await captureState(page, 'trends-empty');
  await pressDevControls(page, 'dev.sqlFault.failReads', 'dev.invalidate');
  await captureState(page, 'trends-error');
  await openApp(page, 'empty', '/history');
  await pressDevControls(page, 'dev.sqlFault.stallReads');
  await page.getByTestId('tab.trends').click();
  await captureState(page, 'trends-loading');
});
