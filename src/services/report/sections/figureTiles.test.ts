import { renderReportPages } from '../../../../test/support/reportDocument';

describe.each(['full', 'summary'])('a %s report', kind => {
  test('prints the key figures', async () => {
    const sales = [{ quantity: 3 }, { productName: 'Quiche', unitAmountMinor: 901 }];

    const [page] = await renderReportPages({ kind, sales });

    expect(page).toContain(
      'Total | 16.51 € | Sales | 2 | Average sale | 8.26 € | Best seller | Espresso',
    );
  });

  test('prints a payment split that adds up to the total', async () => {
    const sales = [
      { paymentMethod: 'card', unitAmountMinor: 820 },
      { paymentMethod: 'cash', unitAmountMinor: 435 },
      { paymentMethod: null, unitAmountMinor: 1999 },
    ];

    const [page] = await renderReportPages({ kind, sales });

    expect(page.match(/(Cash|Card|Other|Not specified|Grand total) \| \S+/g)).toEqual([
      'Cash | 4.35',
      'Card | 8.20',
      'Not specified | 19.99',
      'Grand total | 32.54',
    ]);
  });

  test('has no payment split when no sale has a method', async () => {
    const [page] = await renderReportPages({ kind, sales: [{ paymentMethod: null }] });

    expect(page).not.toMatch(/By payment method|Not specified/);
  });
});
