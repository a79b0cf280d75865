import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import type { Scenario } from '../../dev/scenarios';

export { expect };

/** Every browser test fails on a console error or on a request that leaves the machine. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname)) {
        problems.push(`external request: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

const PREVIEW_TIME = '2026-04-08T18:48:00+02:00';

/** Opens a route with the app's clock at 8 April 2026, 18:48. Null opens a first run. */
export async function openApp(page: Page, scenario: Scenario | null, path = '/') {
  await page.addInitScript((time) => {
    const key = 'tessera.dev.clockShiftMs';
    if (!localStorage.getItem(key))
      localStorage.setItem(key, String(Date.parse(time) - Date.now()));
  }, PREVIEW_TIME);
  const query = scenario ? `${path.includes('?') ? '&' : '?'}scenario=${scenario}` : '';
  await page.goto(path + query);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

/** Presses dev panel controls by test id, then closes the panel. */
export async function pressDevControls(page: Page, ...testIds: string[]) {
  await page.getByTestId('dev.handle').click();
  for (const testId of testIds) await page.getByTestId(testId).click();
  await page.getByTestId('dev.handle').click();
}

/** Answers the preview's date or time picker with `YYYY-MM-DD` or `HH:mm`. */
export async function answerPicker(page: Page, text: string) {
  await page.getByTestId('dev.picker.input').fill(text);
  await page.getByTestId('dev.picker.confirm').click();
}

/** Returns the serious and critical axe findings on the current screen. */
export async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).exclude('[data-testid^="dev."]').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}
