import type { Locator, Page } from '@playwright/test';
import Papa from 'papaparse';
import { getRangeEndingOn, listDates } from '../../src/domain/dates/localDate';
import { openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

/** Loads dayCount days through the dev panel, then opens Insights. */
async function loadDailyCsv(page: Page, dayCount: number, getDay: (index: number) => object) {
  const dates = listDates(getRangeEndingOn('2026-04-08', dayCount));
  const rows = dates.map((date, index) => ({ personId: 'sample', date, ...getDay(index) }));
  await openApp(page, 'empty');
  await page.getByTestId('dev.handle').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('dev.log.openCsv').click();
  const buffer = Buffer.from(Papa.unparse(rows));
  await (await fileChooser).setFiles({ name: 'daily.csv', mimeType: 'text/csv', buffer });
  await page.getByTestId('dev.log.sample').click();
  await page.getByText('Loaded sample.').waitFor();
  await page.getByTestId('dev.handle').click();
  await page.getByTestId('tab.insights').click();
}

/** Scrolls a section's title to the top, so that the picture shows what lies under it. */
async function captureSection(page: Page, name: string, title: string) {
  const heading: Locator = page.getByRole('heading', { name: title });
  await heading.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureState(page, name, heading);
}

test('insights of an empty log', async ({ page }) => {
  await openApp(page, 'empty', '/insights');
  await page.getByTestId('insights.progress').waitFor();
  await captureState(page, 'insights-empty');
  await page.getByTestId('insights.topic.gut').click();
  await captureState(page, 'affects-empty', page.getByTestId('affects.empty'));
});

test('insights in the first weeks', async ({ page }) => {
  await openApp(page, 'week', '/insights');
  await page.getByTestId('insights.progress').waitFor();
  await captureState(page, 'insights-week');
  await page.getByTestId('insights.topic.mood').click();
  await page.getByTestId('affects.pending.sleepMinutes').waitFor();
  await captureState(page, 'affects-week');
});

test('insights with patterns', async ({ page }) => {
  await openApp(page, 'demo', '/insights');
  await page.getByTestId('insights.topic.gut').waitFor();
  await captureState(page, 'insights-patterns');
  await captureSection(page, 'insights-weekly-summary', 'What affects my…');

  await page.getByTestId('insights.topic.gut').click();
  await page.getByTestId('affects.unlinked.meal').waitFor();
  await captureState(page, 'affects-linked');
  await captureSection(page, 'affects-unlinked', 'Checked, no link found');
});

test('pattern detail', async ({ page }) => {
  await openApp(page, 'demo', '/insights');
  await page.getByTestId('pattern.card.caffeineMg.sleepMinutes').click();
  await page.getByTestId('pattern.plot').waitFor();
  await captureState(page, 'pattern-scatter', page.getByTestId('pattern.plot'));
  await captureSection(page, 'pattern-explanation', 'How this was found');
  await captureSection(page, 'pattern-days', 'The days behind it');

  await page.getByTestId('header.back').click();
  await page.getByTestId('pattern.card.trigger.dairy.bloating').click();
  await captureState(page, 'pattern-columns', page.getByTestId('pattern.plot'));
});

test('pattern that no longer exists', async ({ page }) => {
  await openApp(page, 'empty', '/pattern?predictor=caffeineMg&outcome=sleepMinutes');
  await captureState(page, 'pattern-missing', page.getByTestId('pattern.missing'));
});

test('insights while loading and after a failure', async ({ page }) => {
  await openApp(page, 'week');
  await pressDevControls(page, 'dev.sqlFault.stallReads');
  await page.getByTestId('tab.insights').click();
  await captureState(page, 'insights-loading');
  await pressDevControls(page, 'dev.sqlFault.failReads');
  await page.getByTestId('query.error').first().waitFor();
  await captureState(page, 'insights-error');
});

test('preliminary pattern', async ({ page }) => {
  await loadDailyCsv(page, 14, (index) => ({
    caffeineMg: 60 + 20 * index,
    sleepMinutes: 490 - 8 * index + 3 * (index % 3),
  }));
  await page.getByText('Preliminary').waitFor();
  await captureState(page, 'insights-preliminary');
});

test('a month without a pattern', async ({ page }) => {
  await loadDailyCsv(page, 45, (index) => ({
    mood: 2 + ((index * 7) % 3),
    bloating: index % 4 === 0 ? 2 : '',
  }));
  await page.getByText('No clear pattern yet').waitFor();
  await captureState(page, 'insights-no-pattern');
});

test('pattern with long food names', async ({ page }) => {
  await loadDailyCsv(page, 60, (index) => ({
    'food.slow-cooked black bean and sweet potato chili': Number(index % 5 === 0),
    'food.wholegrain jalapeño cornbread': Number(index % 5 === 0),
    bloating: index % 5 === 0 ? 2 + (index % 2) : Number(index % 3 === 0),
  }));
  const card = page.getByTestId(/^pattern\.card\./);
  await captureState(page, 'insights-long-text', card);
  await card.click();
  await captureState(page, 'pattern-long-text', page.getByTestId('pattern.plot'));
  await captureSection(page, 'pattern-days-long-text', 'The days behind it');
});
