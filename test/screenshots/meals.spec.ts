import type { Page } from '@playwright/test';
import { expect, openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

test.use({ permissions: ['camera'] });

async function openMealForm(page: Page, isAiOn: boolean) {
  await openApp(page, 'empty', isAiOn ? '/settings/ai' : '/entry/new?type=meal');
  if (isAiOn) {
    await page.getByTestId('ai.consent').click();
    await page.getByRole('switch', { checked: true }).waitFor();
    await page.goto('/entry/new?type=meal');
  }
  await page.getByTestId('form.save').waitFor();
}

test('voice without AI', async ({ page }) => {
  await openMealForm(page, false);
  for (const mode of ['denied', 'unsupported', 'languageMissing', 'noSpeech']) {
    await pressDevControls(page, `dev.speech.mode.${mode}`);
    await page.getByTestId('meal.voice').click();
    await captureState(page, `voice-${mode}`);
    await page.getByTestId('voice').getByTestId('header.back').click();
  }
});

test('voice with AI', async ({ page }) => {
  await openMealForm(page, true);
  await pressDevControls(page, 'dev.speech.mode.listening');
  await page.getByTestId('meal.voice').click();
  await captureState(page, 'voice-listening');
  await page.getByTestId('voice.microphone').click();
  await pressDevControls(page, 'dev.online');
  await captureState(page, 'voice-offline');
  await pressDevControls(page, 'dev.online', 'dev.ai.mode.busy');
  await page.getByTestId('voice.parse').click();
  await page.getByTestId('ai.failure').waitFor();
  await captureState(page, 'voice-failure');
  await pressDevControls(page, 'dev.ai.mode.answer');
  await page.getByTestId('voice.parse').click();
  await page.getByText('AI draft').waitFor();
  await captureState(page, 'form-meal-draft');
});

test('camera problems', async ({ page }) => {
  await openMealForm(page, false);
  for (const mode of ['denied', 'broken']) {
    await pressDevControls(page, `dev.camera.mode.${mode}`);
    await page.getByTestId('meal.photo').click();
    await captureState(page, `photo-${mode}`);
    await page.getByTestId('photo').getByTestId('header.back').click();
  }
});

test('photo without AI', async ({ page }) => {
  await openMealForm(page, false);
  await pressDevControls(page, 'dev.camera.mode.sample');
  await page.getByTestId('meal.photo').click();
  await page.getByTestId('photo.capture').click();
  await captureState(page, 'photo-without-ai');
});

test('photo and guidance', async ({ page }) => {
  await openMealForm(page, true);
  await page.getByTestId('meal.photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureState(page, 'photo-viewfinder');
  await page.getByTestId('photo.capture').click();
  await page.getByTestId('photo.image').waitFor();
  await captureState(page, 'photo-review');
  await page.getByTestId('photo.analyse').click();
  await page.getByTestId('meal.keepPhoto').click();
  await captureState(page, 'form-meal-photo', page.getByTestId('meal.photo'));
  await page.getByTestId('meal.trigger.spicy').click();
  await page.getByTestId('form.save').click();
  await page.getByTestId('tab.history').click();
  await page.getByTestId('entry.row.meal').click();
  await captureState(page, 'form-meal-hints', page.getByTestId('meal.guidance'));
  await pressDevControls(page, 'dev.ai.mode.busy');
  await page.getByTestId('meal.getGuidance').click();
  await captureState(page, 'form-meal-guidance-failure', page.getByTestId('ai.failure'));
  await pressDevControls(page, 'dev.ai.mode.answer');
  await page.getByTestId('meal.getGuidance').click();
  await page.getByTestId('meal.getGuidance').waitFor({ state: 'hidden' });
  await captureState(page, 'form-meal-guidance', page.getByTestId('form.delete'));
  await page.getByTestId('form.delete').click();
  await captureState(page, 'form-delete');
});
