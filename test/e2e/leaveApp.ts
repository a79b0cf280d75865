import type { Page } from '@playwright/test';

/** The preview maps the page's visibility to the app's foreground state. */
async function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Moves the app to the background, advances the page's clock, and resumes the app. */
export async function leaveAppForMinutes(page: Page, minuteCount: number) {
  await setVisibility(page, 'hidden');
  await page.evaluate((shiftMs) => {
    const getNowMs = Date.now;
    Date.now = () => getNowMs() + shiftMs;
  }, minuteCount * 60_000);
  await setVisibility(page, 'visible');
}
