import { openApp, test } from '../e2e/preview';
import { captureState } from './captureState';

test('unknown link', async ({ page }) => {
  await openApp(page, 'demo', '/no-such-page');
  await captureState(page, 'root-not-found');
});
