import type { Locator, Page } from '@playwright/test';
import { expect, listAccessibilityViolations } from '../e2e/preview';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 412, height: 915 },
];
const HIDDEN_DEV_TOOLS_CSS = '[data-testid="dev.handle"], .__expo_fast_refresh { display: none }';
/** The status bar and the gesture bar of a typical Android phone. */
const SAFE_AREA_INSETS = { top: 28, bottom: 16 };
const LAYOUT_DELAY_MS = 350;

/**
 * Saves `screenshots/<name>.<theme>.<width>.png` for both themes and sizes, and checks the state
 * with axe. If `target` is given, it is scrolled into view first.
 */
export async function captureState(page: Page, name: string, target?: Locator) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await target?.scrollIntoViewIfNeeded();
      await page.screenshot({
        path: `screenshots/${name}.${colorScheme}.${viewport.width}.png`,
        style: HIDDEN_DEV_TOOLS_CSS,
      });
    }
  }
  expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
}
