import { openApp, test } from '../e2e/preview';
import { captureState } from './captureState';

test('cycle with history', async ({ page }) => {
  await openApp(page, 'demo', '/cycle');
  await page.getByTestId('cycle.hero').waitFor();
  await captureState(page, 'cycle-filled');
  await captureState(page, 'cycle-history', page.getByText(/contraception/));
});

test('cycle that is late after a missed period', async ({ page }) => {
  for (const date of ['2025-11-17', '2026-01-12', '2026-02-09', '2026-02-27']) {
    await openApp(page, 'empty', `/entry/new?type=cycle&kind=periodStart&date=${date}`);
    await page.getByTestId('form.save').click();
    await page.getByTestId('toast').waitFor();
  }
  await openApp(page, 'empty');
  await page.getByTestId('cycle.missedPeriod').waitFor();
  await captureState(page, 'today-cycle-late', page.getByTestId('today.tile.cycle'));
  await page.getByTestId('today.tile.cycle').click();
  await page.getByTestId('cycle.hero').waitFor();
  await captureState(page, 'cycle-late');
});

test('cycle with tracking off', async ({ page }) => {
  await openApp(page, 'empty', '/settings');
  await page.getByRole('switch', { name: /^Cycle tracking/, checked: true }).click();
  await page.getByRole('switch', { name: /^Cycle tracking/, checked: false }).waitFor();
  await openApp(page, 'empty', '/cycle');
  await page.getByTestId('cycle.off').waitFor();
  await captureState(page, 'cycle-off');
});

test('cycle with no period logged', async ({ page }) => {
  await openApp(page, 'empty', '/cycle');
  await page.getByTestId('cycle.empty').waitFor();
  await captureState(page, 'cycle-empty');
});
