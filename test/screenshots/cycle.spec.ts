import { openApp, test } from '../e2e/preview';
import { captureState } from './captureState';

test('cycle with history', async ({ page }) => {
  await openApp(page, 'demo', '/cycle');
  await page.getByTestId('cycle.hero').waitFor();
  await captureState(page, 'cycle-filled');
  await captureState(page, 'cycle-history', page.getByText(/contraception/));
});

test('cycle with no period logged', async ({ page }) => {
  await openApp(page, 'empty', '/cycle');
  await page.getByTestId('cycle.empty').waitFor();
  await captureState(page, 'cycle-empty');
});
