import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { dragRow, locateSaleRows } from './support/history';

/** About 150 rows, which is on the second page. */
const SCROLL_OFFSET = 9500;

/** Locates the row at the top of the list's visible area, or `rowOffset` rows below it. */
async function locateVisibleRow(page: Page, rowOffset: number) {
  const { y: listTop } = (await page.getByTestId('sale-list').boundingBox())!;
  const labels = await locateSaleRows(page).evaluateAll(
    (rows, minTop) =>
      rows.filter(row => row.getBoundingClientRect().top > minTop).map(row => row.ariaLabel!),
    listTop,
  );
  return page.getByTestId('sale-list').getByRole('button', { name: labels[rowOffset] });
}

test.beforeEach(async ({ app, page }) => {
  await app.launch({ saleCount: 300, seed: 1 });
  await app.openTab('History');
  await page.waitForFunction(offset => {
    const list = document.querySelector('[data-testid="sale-list"]')!;
    list.scrollTop = Math.min(list.scrollTop + list.clientHeight, offset);
    // Unlike a phone's list, react-native-web's does not check for its end again after a render.
    list.dispatchEvent(new Event('scroll'));
    return list.scrollTop === offset;
  }, SCROLL_OFFSET);
  await page.waitForFunction(() =>
    document.elementFromPoint(200, 600)?.closest('[aria-label*="×"]'),
  );
});

test('a deletion keeps the position of the row above', async ({ page }) => {
  const rowAbove = await locateVisibleRow(page, 1);
  const expectedBox = await rowAbove.boundingBox();
  const deletedRow = await locateVisibleRow(page, 2);
  await dragRow(deletedRow, -150);

  await page.mouse.up();

  await deletedRow.waitFor({ state: 'detached' });
  expect(await rowAbove.boundingBox()).toEqual(expectedBox);
});

test('the Dashboard’s card for today scrolls back to the payment split', async ({ app, page }) => {
  await app.openTab('Dashboard');

  await app.pressButton(/^Today’s revenue/);

  await expect(page.getByRole('checkbox', { name: /^Cash,/ })).toBeInViewport();
});
