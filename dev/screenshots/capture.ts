import { test, type Page } from '@playwright/test';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const ANIMATION_TIMEOUT_MS = 450;

/** Saves the page in both colour schemes as build/screenshots/SIZE/NAME-SCHEME.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}-${colorScheme}.png`),
    });
  }
}
