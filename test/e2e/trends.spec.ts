import { expect, openApp, test } from './preview';

test('dragging across the chart shows the first day in its header', async ({ page }) => {
  await openApp(page, 'demo', '/trends?metric=sleepMinutes');
  const plot = page.getByTestId('chart.plot');
  await plot.hover();
  const { x, y } = await plot.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByTestId('chart.summary')).toContainText('10 Mar');
});

test("a day's detail opens its metric in Trends", async ({ page }) => {
  await openApp(page, 'demo');
  await page.getByTestId('today.tile.mood').click();
  await page.getByTestId('chart.openTrends').first().click();
  await expect(page.getByTestId('trends.metric')).toContainText('Mood');
});
