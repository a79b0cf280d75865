import { openApp, test } from '../e2e/preview';
import { captureState } from './captureState';

test('unknown link', async ({ page }) => {
  await openApp(page, 'demo', '/no-such-page');
  await captureState(page, 'root-not-found');
});

test('storage that does not open', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('tessera.settings', '{'));
  await openApp(page, null);
  await captureState(page, 'root-recovery');
});
