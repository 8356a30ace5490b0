import type { Locator, Page } from '@playwright/test';

export function getRow(page: Page, taskName: string): Locator {
  return page.getByTestId(`task-row-${taskName}`);
}

/** Returns the drawn shape of a task, summary or milestone. */
export function getBar(page: Page, taskName: string): Locator {
  return page.getByTestId(`row-drawing-${taskName}`).getByTestId(/^shape-(.*task|summary|.*milestone)$/i);
}

export async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function selectZoom(page: Page, label: 'Day' | 'Week' | 'Month'): Promise<void> {
  await page.getByTestId(label).tap();
}
