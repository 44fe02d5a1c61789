import { renderReportPages } from '../../../../test/support/reportDocument';

test('prints the six columns of a sale', async () => {
  const [page] = await renderReportPages({ sales: [{ quantity: 3, categoryName: 'Drinks' }] });

  expect(page).toContain(
    'Date | Product | Category | Qty | Unit | Total | 22 Jan 2027 | Espresso | Drinks | 3 | 2.50 € | 7.50 €',
  );
});

test('orders the groups by revenue, with Uncategorised last', async () => {
  const [page] = await renderReportPages({
    sales: [
      { unitAmountMinor: 9000 },
      { categoryName: 'Bakery', unitAmountMinor: 300 },
      { categoryName: 'Drinks' },
      { categoryName: 'Drinks' },
    ],
  });

  expect(page.match(/Subtotal.*?€/g)).toEqual([
    'Subtotal · Drinks | 5.00 €',
    'Subtotal · Bakery | 3.00 €',
    'Subtotal · Uncategorised | 90.00 €',
  ]);
});

test('lists the sales within the range, oldest first', async () => {
  const times = [
    '2027-02-01T00:00:00',
    '2027-01-31T23:59:59',
    '2027-01-01T00:00:00',
    '2026-12-31T23:59:59',
  ];

  const [page] = await renderReportPages({ sales: times.map(soldAt => ({ soldAt })) });

  expect(page.match(/\d+ \w{3} \d{4}/g)).toEqual(['1 Jan 2027', '31 Jan 2027']);
});

test.each(['抹茶', '<b>Tea & "cake"</b>', 'شاي', '{{category}} $t(common.save)', "$& $'"])(
  'prints the name %s as typed',
  async name => {
    const [page] = await renderReportPages({ sales: [{ productName: name, categoryName: name }] });

    expect(page).toContain(`| ${name} | ${name} | 1 | 2.50 € | 2.50 € | Subtotal · ${name} |`);
  },
);

test('prints a total that is too large to be exact as unavailable', async () => {
  const sales = Array(901).fill({ unitAmountMinor: 999_999_999, quantity: 9999 });

  const pages = await renderReportPages({ sales });

  expect(pages.at(-1)).toContain('Grand total | Unavailable');
});

test('prints a zero total when the range has no sales', async () => {
  const [page] = await renderReportPages({ sales: [] });

  expect(page).toContain('Grand total | 0.00 €');
});

describe('200 sales of 2.50', () => {
  let pages;

  beforeAll(async () => {
    pages = await renderReportPages({ sales: Array(200).fill({}) });
  });

  test('have one row each', () => {
    expect(pages.join().match(/Espresso \| Uncategorised \| 1 \| 2.50 €/g)).toHaveLength(200);
  });

  test('have column headings on every page', () => {
    expect(pages).toEqual(
      Array(6).fill(expect.stringContaining('Date | Product | Category | Qty | Unit | Total')),
    );
  });

  test('have one grand total', () => {
    expect(pages.join().match(/Grand total.*?€/g)).toEqual(['Grand total | 500.00 €']);
  });
});
