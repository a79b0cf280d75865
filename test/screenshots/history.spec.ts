import { answerPicker, openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

test('list, search and filters', async ({ page }) => {
  await openApp(page, 'demo', '/history');
  await page.getByTestId('history.list').waitFor();
  await captureState(page, 'history-filled');
  await page.getByTestId('history.toggleSearch').click();
  await page.getByTestId('history.search').fill('long break');
  await page
    .getByText(/Took a long break/)
    .first()
    .waitFor();
  await page.getByText('Coffee').first().waitFor({ state: 'detached' });
  await captureState(page, 'history-search');
  await page.getByTestId('history.search').fill('zebra');
  await page.getByTestId('history.noMatches').waitFor();
  await captureState(page, 'history-no-matches');
  await page.getByTestId('history.clear').click();
  await page.getByTestId('history.filter.meal').click();
  await page.getByTestId('history.pickDate').click();
  await answerPicker(page, '2026-01-01');
  await captureState(page, 'history-filtered');
});

test('empty, loading and error', async ({ page }) => {
  await openApp(page, 'empty', '/history');
  await page.getByTestId('history.empty').waitFor();
  await captureState(page, 'history-empty');
  await pressDevControls(page, 'dev.sqlFault.failReads', 'dev.invalidate');
  await captureState(page, 'history-error');
  await openApp(page, 'empty', '/trends');
  await pressDevControls(page, 'dev.sqlFault.stallReads');
  await page.getByTestId('tab.history').click();
  await captureState(page, 'history-loading');
});
