import { leaveAppForMinutes } from './leaveApp';
import { expect, openApp, pressDevControls, test } from './preview';

test('the lock replaces the content for assistive technology after a minute away', async ({
  page,
}) => {
  await openApp(page, 'empty', '/settings');
  await page.getByTestId('settings.appLock').click();
  await pressDevControls(page, 'dev.authentication.cancelled');

  await leaveAppForMinutes(page, 1);

  await expect(page.getByRole('heading')).toHaveText(['Tessera is locked']);
});
