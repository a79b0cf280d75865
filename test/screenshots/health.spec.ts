import type { Page } from '@playwright/test';
import { openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

async function connectHub(page: Page, ...devControlIds: string[]) {
  await openApp(page, 'empty', '/settings/health');
  await pressDevControls(page, 'dev.hub.fill', ...devControlIds);
  await page.getByTestId('health.connect').click();
}

test('health onboarding', async ({ page }) => {
  await openApp(page, null, '/onboarding/health');
  await page.getByTestId('health.connect').waitFor();
  await captureState(page, 'health-onboarding');
  await pressDevControls(page, 'dev.hub.answer.deny');
  await page.getByTestId('health.connect').click();
  await captureState(page, 'health-onboarding-denied', page.getByTestId('health.denied'));
  await page.getByTestId('health.skip').click();
  await captureState(page, 'health-today-denied', page.getByTestId('today.healthBanner'));
});

test('health unavailable', async ({ page }) => {
  await openApp(page, 'empty', '/settings');
  await pressDevControls(page, 'dev.hub.status.unavailable');
  await page.getByTestId('settings.health').click();
  await page.getByTestId('health.unavailable').waitFor();
  await captureState(page, 'health-unavailable');
});

test('health while loading and without an answer', async ({ page }) => {
  await openApp(page, 'empty', '/settings');
  await pressDevControls(page, 'dev.hub.statusFault.stall');
  await page.getByTestId('settings.health').click();
  await captureState(page, 'health-loading');
  await pressDevControls(page, 'dev.hub.statusFault.unknown');
  await page.getByTestId('health.error').waitFor();
  await captureState(page, 'health-error');
});

test('health first sync', async ({ page }) => {
  await connectHub(page, 'dev.hub.fault.stall');
  await page.getByTestId('health.progress').waitFor();
  await captureState(page, 'health-syncing');
  await page.getByTestId('header.back').click();
  await captureState(page, 'health-today-syncing', page.getByTestId('today.healthProgress'));
});

test('health connected', async ({ page }) => {
  await connectHub(page, 'dev.hub.add');
  await page.getByText(/^Last sync/).waitFor();
  await captureState(page, 'health-connected');
  await captureState(page, 'health-connected-end', page.getByTestId('health.disconnect'));
  await page.getByTestId('health.history').click();
  await captureState(page, 'health-history');
  await page.getByTestId('dialog.dismiss').click();
  await pressDevControls(page, 'dev.hub.fault.quota');
  await page.getByTestId('health.syncNow').click();
  await page.getByText(/limiting reads/).waitFor();
  await captureState(page, 'health-failed', page.getByTestId('health.status'));
});

test('health refusals', async ({ page }) => {
  await connectHub(page, 'dev.hub.answer.allowFirstHalf');
  await page.getByText(/^Last sync/).waitFor();
  await pressDevControls(page, 'dev.hub.answer.deny');
  await page.getByTestId('health.type.hrv').click();
  await page.getByTestId('dialog').waitFor();
  await captureState(page, 'health-type-refused');
  await page.getByTestId('dialog.dismiss').click();
  await page.getByTestId('health.history').click();
  await page.getByTestId('health.history.import').click();
  await page.getByText('Nothing older was shared').waitFor();
  await captureState(page, 'health-history-refused');
});

test('imported and hidden entries', async ({ page }) => {
  await openApp(page, 'demo', '/settings/hidden');
  await page.getByTestId('hidden.empty').waitFor();
  await captureState(page, 'health-hidden-empty');
  await openApp(page, 'demo', '/metric/sleep');
  await page.getByTestId('entry.row.sleep').click();
  await page.getByTestId('imported.source').waitFor();
  await captureState(page, 'health-imported-sleep');
  await page.getByTestId('imported.hide').click();
  await page.getByText('Entry hidden').waitFor();
  await openApp(page, 'demo', '/settings/hidden');
  await page.getByTestId('hidden.show').waitFor();
  await captureState(page, 'health-hidden');
});

test('imported workout', async ({ page }) => {
  await connectHub(page, 'dev.hub.add');
  await page.getByText(/^Last sync/).waitFor();
  await page.getByTestId('health.disconnect').click();
  await page.getByTestId('dialog').waitFor();
  await captureState(page, 'health-disconnect');
  await page.getByTestId('dialog.dismiss').click();
  await page.getByTestId('header.back').click();
  await page.getByTestId('tab.history').click();
  await page.getByTestId('entry.row.activity').first().click();
  await page.getByTestId('imported.source').waitFor();
  await captureState(page, 'health-imported-workout');
});

test('vitals', async ({ page }) => {
  await openApp(page, 'demo', '/metric/vitals');
  await page.getByTestId('vitals.glucose').waitFor();
  await captureState(page, 'vitals');
  await captureState(page, 'vitals-glucose', page.getByTestId('vitals.glucose'));
  await pressDevControls(page, 'dev.sqlFault.failReads', 'dev.invalidate');
  await page.getByTestId('vitals.screen').getByTestId('query.error').waitFor();
  await captureState(page, 'vitals-error');
});

test('vitals empty', async ({ page }) => {
  await openApp(page, 'empty', '/metric/vitals');
  await page.getByTestId('vitals.empty').waitFor();
  await captureState(page, 'vitals-empty');
});
