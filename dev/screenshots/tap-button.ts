import type { Page } from '@playwright/test';

/** Taps the last button that matches `name`, which is the one on the top screen or sheet. */
export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().tap();
}
