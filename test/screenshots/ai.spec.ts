import type { Page } from '@playwright/test';
import type { Scenario } from '../../dev/scenarios';
import { expect, openApp, pressDevControls, test } from '../e2e/preview';
import { captureState } from './captureState';

async function openAskWithAiOn(page: Page, scenario: Scenario) {
  await openApp(page, scenario, '/ask');
  await page.getByTestId('ai.consent').click();
}

async function sendQuestion(page: Page, question: string) {
  await page.getByTestId('ask.input').fill(question);
  await page.getByTestId('ask.send').click();
}

test('ask', async ({ page }) => {
  await openApp(page, 'demo', '/ask');
  await captureState(page, 'ask-off');
  await page.getByTestId('ai.consent').click();
  await captureState(page, 'ask-empty');

  await sendQuestion(page, 'Why was I so tired last week?');
  await expect(page.getByTestId('ask.answer')).toBeVisible();
  await captureState(page, 'ask-answer');

  await pressDevControls(page, 'dev.ai.mode.busy');
  await sendQuestion(page, 'Did exercise help?');
  await expect(page.getByTestId('ask.retry')).toBeVisible();
  await captureState(page, 'ask-failed');

  await pressDevControls(page, 'dev.ai.mode.pending');
  await page.getByTestId('ask.retry').click();
  await expect(page.getByTestId('ask.pending')).toBeVisible();
  await captureState(page, 'ask-sending');
  await page.getByTestId('ask.stop').click();

  await page.getByTestId('ask.input').fill('What do my notes say about my sleep in December?');
  await captureState(page, 'ask-notes');
  await page.getByTestId('ai.seeWhatIsSent').click();
  await expect(page.getByTestId('ai.sentData')).toBeVisible();
  await captureState(page, 'ask-sent-data');
  await captureState(page, 'ask-sent-notes', page.getByTestId('ai.sentData.toggle'));
  await page.getByTestId('ai.sentData.toggle').click();
  await captureState(page, 'ask-sent-text', page.getByText('Your data', { exact: true }));
});

test('ask problems', async ({ page }) => {
  await openAskWithAiOn(page, 'demo');
  await pressDevControls(page, 'dev.ai.mode.refusal');
  await sendQuestion(page, 'Which illness do I have?');
  await expect(page.getByTestId('ask.retry')).toBeVisible();
  await captureState(page, 'ask-refused');

  await pressDevControls(page, 'dev.ai.mode.keyRejected');
  await sendQuestion(page, 'I have had chest pain since this morning. Is it linked to my coffee?');
  await expect(page.getByTestId('ask.retry')).toHaveCount(2);
  await captureState(page, 'ask-urgent');

  await pressDevControls(page, 'dev.online');
  await page.getByTestId('ask.input').fill('Why do I sleep badly after a long day? '.repeat(30));
  await captureState(page, 'ask-offline-long');

  await page.getByTestId('ask.clear').click();
  await captureState(page, 'ask-clear');
});

test('ai insights', async ({ page }) => {
  await openAskWithAiOn(page, 'demo');
  await page.getByTestId('tab.insights').click();
  await expect(page.getByTestId('insights.generate')).toBeEnabled();
  await captureState(page, 'ai-insights-intro');

  await page.getByTestId('insights.generate').click();
  await page.getByTestId('insights.card.rateUp').click();
  await expect(page.getByTestId('insights.card.rateUp')).toBeChecked();
  await expect(page.getByText('3 new insights')).toBeHidden();
  await captureState(page, 'ai-insights-card');

  await pressDevControls(page, 'dev.ai.mode.pending');
  await page.getByTestId('insights.generate').click();
  await captureState(page, 'ai-insights-working', page.getByTestId('ai.seeWhatIsSent').first());
  await page.getByTestId('ai.cancel').click();

  await pressDevControls(page, 'dev.ai.mode.creditExhausted');
  await page.getByTestId('insights.card.rateDown').click();
  await page.getByTestId('insights.generate').click();
  await expect(page.getByTestId('ai.failure')).toBeVisible();
  await pressDevControls(page, 'dev.online');
  await captureState(page, 'ai-insights-failed', page.getByTestId('insights.generate'));

  await page.getByText('Open AI settings').click();
  await captureState(page, 'ai-settings-muted', page.getByTestId('aiSettings.unmute'));
});

test('ai insights progress', async ({ page }) => {
  await openAskWithAiOn(page, 'empty');
  await page.getByTestId('tab.insights').click();
  await expect(page.getByText('Log 7 more days first.')).toBeVisible();
  await captureState(page, 'ai-insights-progress', page.getByTestId('insights.aiIntro'));
});

test('ai settings', async ({ page }) => {
  await openApp(page, 'empty', '/settings/ai');
  await page.getByTestId('ai.consent').click();
  await page.getByTestId('aiSettings.test').click();
  await expect(page.getByText('Connected')).toBeVisible();
  await captureState(page, 'ai-settings-on');

  await pressDevControls(page, 'dev.ai.endpoint');
  await captureState(page, 'ai-settings-unconfigured');

  await page.getByTestId('ai.consent').click();
  await page.getByTestId('aiProvider.baseUrl').fill('http://models.example/v1');
  await page.getByTestId('aiProvider.save').click();
  await captureState(page, 'ai-provider-errors');

  await page
    .getByTestId('aiProvider.baseUrl')
    .fill('https://inference.eu-central.models.example/v1');
  await page.getByTestId('aiProvider.model').fill('vision-medium');
  await page.getByTestId('aiProvider.apiKey').fill('test-key');
  await page.getByTestId('aiProvider.save').click();
  await captureState(page, 'ai-provider-consent');

  await page.getByTestId('aiProvider.consent').click();
  await pressDevControls(page, 'dev.ai.mode.keyRejected');
  await page.getByTestId('aiSettings.test').click();
  await captureState(page, 'ai-settings-failed', page.getByTestId('ai.failure'));
});
