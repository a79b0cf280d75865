import { leaveAppForMinutes } from '../e2e/leaveApp';
import { answerPicker, openApp, pressDevControls, test } from '../e2e/preview';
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

test('backup prompt', async ({ page }) => {
  await openApp(page, 'demo', '/settings');
  await captureState(page, 'settings-backup-prompt', page.getByTestId('settings.backupPrompt'));
});

test('end of the privacy page', async ({ page }) => {
  await openApp(page, 'empty', '/settings/privacy');
  await captureState(page, 'settings-privacy-end', page.getByTestId('privacy.permissions'));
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

test('app lock', async ({ page }) => {
  await openApp(page, 'empty', '/settings');
  await pressDevControls(page, 'dev.authentication.noScreenLock');
  await page.getByTestId('settings.appLock').click();
  await captureState(page, 'lock-needs-screen-lock');
  await page.getByTestId('dialog.dismiss').click();

  for (const result of ['cancelled', 'failed', 'noScreenLock']) {
    await page.reload();
    await pressDevControls(page, 'dev.authentication.success');
    const lockSwitch = page.getByTestId('settings.appLock');
    if (!(await lockSwitch.isChecked())) await lockSwitch.click();
    await pressDevControls(page, `dev.authentication.${result}`);
    await leaveAppForMinutes(page, 2);
    await captureState(page, `lock-${result}`);
  }
});

test('report', async ({ page }) => {
  await openApp(page, 'empty', '/settings/report');
  await captureState(page, 'report');
  await page.getByTestId('report.share').click();
  await page.getByText(/Nothing is logged/).waitFor();
  await captureState(page, 'report-empty', page.getByTestId('report.hasNotes'));
  await pressDevControls(page, 'dev.sqlFault.stallReads');
  await page.getByTestId('report.share').click();
  await captureState(page, 'report-loading');
  await pressDevControls(page, 'dev.sqlFault.failReads');
  await page.getByText(/Couldn't make the report/).waitFor();
  await captureState(page, 'report-error');
  await page.getByTestId('report.startDate').click();
  await answerPicker(page, '2024-01-01');
  await captureState(page, 'report-too-long');
});
