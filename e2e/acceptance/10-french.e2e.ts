import { expect, test } from '../support/fixtures';
import { readPdfLines } from '../support/pdf';
import { addSale } from '../support/userActions';

test.describe('Acceptance check 10: French', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    await addSale(app);
    await app.openTab('Settings');
    await app.pressButton(/^Language/);
    await page.getByRole('radio', { name: 'Français' }).click();
    await page.getByRole('tab', { name: 'Rapports' }).click();
  });

  test('writes the PDF in French, with decimal commas', async ({ app }) => {
    const { bytes } = await app.receiveSharedFile(() => app.pressButton('Générer le PDF'));

    expect(await readPdfLines(bytes)).toEqual(
      expect.arrayContaining([
        'Ventes du mois',
        'Édité le 22 janvier 2027',
        'Date Produit Catégorie Qté Prix unit. Total',
        '22 janv. 2027 Espresso Drinks 3 2,50 € 7,50 €',
        'Sous-total · Drinks 7,50 €',
        'Total général 7,50 €',
        '1er – 31 janvier 2027 Page 1 sur 1',
      ]),
    );
  });
});
