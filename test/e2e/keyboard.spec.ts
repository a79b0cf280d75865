import { expect, openApp, test } from './preview';

test('keeps the focused field and Save visible when a keyboard takes half the screen', async ({
  page,
}) => {
  await openApp(page, 'empty', '/entry/new?type=mood');
  await page.getByTestId('form.note').click();

  await page.setViewportSize({ width: 412, height: 450 });

  await expect(page.getByTestId('form.note')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('form.save')).toBeInViewport({ ratio: 1 });
});
