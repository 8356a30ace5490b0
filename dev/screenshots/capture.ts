import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

import { darkColors } from '@/theme';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
export const ANIMATION_TIMEOUT_MS = 450;

function hasBackgroundColor(page: Page, color: string): Promise<boolean> {
  return page.evaluate((hexColor) => {
    const { style } = document.createElement('div');
    style.color = hexColor;
    return [...document.querySelectorAll('div')].some((view) => getComputedStyle(view).backgroundColor === style.color);
  }, color);
}

/**
 * Chromium sends no change event for a media query whose `matches` is read before the next frame, and
 * react-native-web's `useColorScheme` reads it on every render. A switch that was lost in that way is repeated.
 */
async function switchColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  let isRetry = false;
  await expect(async () => {
    if (isRetry) {
      await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    }
    isRetry = true;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    expect(await hasBackgroundColor(page, darkColors.surface)).toBe(colorScheme === 'dark');
  }).toPass();
}

/** Saves the page in both colour schemes as build/screenshots/SIZE/NAME-SCHEME.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchColorScheme(page, colorScheme);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}-${colorScheme}.png`),
    });
  }
}
