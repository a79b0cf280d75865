import type { Page } from '@playwright/test';
import { FIRST_RUN_URLS, ONBOARDED_URLS } from '../helpers/appRoutes';
import { expect, listAccessibilityViolations, openApp, test } from './preview';

async function expectAccessibleScreen(page: Page) {
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  await expect(page.getByTestId('recovery')).toHaveCount(0);
  await expect(page.getByTestId('query.error')).toHaveCount(0);
  expect(await listAccessibilityViolations(page)).toEqual([]);
}

for (const url of ONBOARDED_URLS) {
  test(`${url} opens without an error or a serious axe finding`, async ({ page }) => {
    await openApp(page, 'demo', url);

    await expectAccessibleScreen(page);
  });
}

for (const url of FIRST_RUN_URLS) {
  test(`${url} opens without an error or a serious axe finding`, async ({ page }) => {
    await openApp(page, null, url);

    await expectAccessibleScreen(page);
  });
}
