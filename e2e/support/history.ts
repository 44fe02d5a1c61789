import type { Locator, Page } from '@playwright/test';

export function locateSaleRows(page: Page): Locator {
  return page.getByTestId('sale-list').getByRole('button', { name: /×/ });
}

/** Drags `row` by `deltaX` and `deltaY` from its center, and leaves the mouse button down. */
export async function dragRow(row: Locator, deltaX: number, deltaY = 0) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
}
