import type { Page } from '@playwright/test';
import { answerPicker, expect, openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

async function openForm(page: Page, type: string) {
  await openApp(page, 'week', `/entry/new?type=${type}`);
  await page.getByTestId('form.save').waitFor();
}

async function pressControls(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await page.getByTestId(testId).first().click();
}

test('mood form', async ({ page }) => {
  await openForm(page, 'mood');
  await captureState(page, 'form-mood-empty');
  await pressControls(page, 'mood.score.4', 'mood.energy.3', 'mood.stress.2', 'mood.factor.work');
  await captureState(page, 'form-mood');
  await pressDevControls(page, 'dev.sqlFault.failWrites');
  await pressControls(page, 'mood.factor.addOwn');
  await page.getByTestId('mood.factor.ownText').fill('Moving house');
  await pressControls(page, 'form.save');
  await captureState(page, 'form-write-error', page.getByTestId('mood.factor.ownText'));
  await pressControls(page, 'header.back');
  await captureState(page, 'form-discard');
});

test('gut form', async ({ page }) => {
  await openForm(page, 'gut');
  await pressControls(page, 'form.save');
  await captureState(page, 'form-gut-error');
  await pressControls(page, 'gut.bristol.4', 'gut.bloating.1', 'gut.pain.0');
  await captureState(page, 'form-gut');
});

test('sleep form', async ({ page }) => {
  await openForm(page, 'sleep');
  await pressControls(page, 'sleep.quality.4');
  await captureState(page, 'form-sleep');
});

test('activity form', async ({ page }) => {
  await openForm(page, 'activity');
  await pressControls(page, 'activity.intensity.moderate');
  await captureState(page, 'form-activity');
});

test('substance form', async ({ page }) => {
  await openForm(page, 'substance');
  await captureState(page, 'form-substance');
  await pressControls(page, 'substance.kind.other', 'form.date');
  await answerPicker(page, '2026-04-09');
  await pressControls(page, 'form.save');
  await captureState(page, 'form-substance-error', page.getByText('Name this substance.'));
});

test('cycle form', async ({ page }) => {
  await openForm(page, 'cycle');
  await pressControls(page, 'cycle.flow.3', 'cycle.symptom.cramps');
  await captureState(page, 'form-cycle');
});

test('weight form', async ({ page }) => {
  await openForm(page, 'weight');
  await captureState(page, 'form-weight');
  await page.getByTestId('weight.value').fill('1,234');
  await pressControls(page, 'form.save');
  await captureState(page, 'form-weight-ambiguous');
});

test('first weight on a past day', async ({ page }) => {
  await openApp(page, 'empty', '/entry/new?type=weight&date=2025-12-24');
  await page.getByTestId('form.save').waitFor();
  await captureState(page, 'form-weight-empty');
});

test('water and temperature form', async ({ page }) => {
  await openApp(page, 'empty', '/entry/vital');
  await captureState(page, 'form-water');
  await pressControls(page, 'vital.metric.bodyTemp');
  await captureState(page, 'form-temperature');
});

test('meal form', async ({ page }) => {
  await openForm(page, 'meal');
  await captureState(page, 'form-meal-empty');
  await pressControls(page, 'meal.addItem');
  await page.getByTestId('meal.item.kcal').fill('20000');
  await pressControls(page, 'form.save');
  await captureState(page, 'form-meal-error', page.getByTestId('meal.item.done'));
  await page.getByRole('button', { name: 'Remove' }).click();
  await pressControls(page, 'meal.suggestion', 'meal.addItem');
  await captureState(page, 'form-meal-item', page.getByTestId('meal.item.done'));
  const longText = 'Slow-roasted aubergine with pomegranate, tahini and far too much flat parsley';
  await page.getByTestId('meal.item.name').fill(longText);
  await page.getByTestId('meal.name').fill(longText);
  await pressControls(page, 'meal.item.done', 'meal.trigger.addOwn');
  await page.getByTestId('meal.trigger.ownText').fill(longText);
  await pressControls(page, 'meal.trigger.submitOwn');
  await captureState(page, 'form-meal-long-text', page.getByTestId('meal.trigger.addOwn'));
});

test('loading and unreadable form', async ({ page }) => {
  await openApp(page, 'empty');
  await page.getByTestId('today.add.meal').waitFor();
  await pressDevControls(page, 'dev.sqlFault.stallReads');
  await pressControls(page, 'today.add.meal');
  await captureState(page, 'form-loading');
  await pressControls(page, 'header.back');
  await pressDevControls(page, 'dev.sqlFault.failReads');
  await pressControls(page, 'today.add.meal');
  await captureState(page, 'form-read-error');
});

test('missing entry', async ({ page }) => {
  await openApp(page, 'empty', '/entry/unknown');
  await expect(page.getByTestId('form.notFound')).toBeVisible();
  await captureState(page, 'form-not-found');
});
