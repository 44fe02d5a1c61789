import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function getVerticalBounds(locator: Locator) {
  const { y, height } = (await locator.boundingBox())!;
  return { top: y, bottom: y + height };
}

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ app }) => app.launch('sample'));

test('the price field stays in position when the suggestions disappear', async ({ app, page }) => {
  const priceField = page.getByRole('textbox', { name: 'Unit price' });
  const suggestion = page.getByRole('button', { name: 'Hot chocolate, 4.00 €', exact: true });
  await app.pressButton('Add sale');
  await suggestion.waitFor();
  const initialBounds = await getVerticalBounds(priceField);

  await app.fillField('Product', 'Muffin');
  await suggestion.waitFor({ state: 'detached' });

  expect(await getVerticalBounds(priceField)).toEqual(initialBounds);
});

test('the Undo toast appears below tiles that are scrolled to the top', async ({ page }) => {
  const lastTile = page.getByRole('button', { name: /^Sell / }).last();
  await page.getByRole('heading', { name: 'Quick sale' }).evaluate(node => node.scrollIntoView());

  await lastTile.click();

  const undoBounds = await getVerticalBounds(page.getByRole('button', { name: 'Undo' }));
  expect(undoBounds.top).toBeGreaterThan((await getVerticalBounds(lastTile)).bottom);
});
