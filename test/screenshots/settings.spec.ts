import { openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

test('intro', async ({ page }) => {
  await openApp(page, null);
  for (const stepNumber of [1, 2, 3]) {
    if (stepNumber > 1) await page.getByTestId('onboarding.continue').click();
    await captureState(page, `onboarding-${stepNumber}`);
  }
});

test('settings', async ({ page }) => {
  await openApp(page, 'week', '/settings');
  await captureState(page, 'settings');
  await captureState(page, 'settings-end', page.getByText(/not a medical device/));
  for (const screenName of ['units', 'tiles', 'appearance', 'about', 'privacy']) {
    await page.getByTestId(`settings.${screenName}`).click();
    await captureState(page, `settings-${screenName}`);
    await page.getByTestId(screenName).getByTestId('header.back').click();
  }
});

test('reminder', async ({ page }) => {
  await openApp(page, 'empty', '/settings/reminder');
  await captureState(page, 'reminder-off');
  await page.getByTestId('reminder.toggle').click();
  await captureState(page, 'reminder-on');
  await page.getByTestId('reminder.toggle').click();
  await pressDevControls(page, 'dev.notifications');
  await page.getByTestId('reminder.toggle').click();
  await captureState(page, 'reminder-denied');
});
