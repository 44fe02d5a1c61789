import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { setNow } from '../../support/time';

function renderAppWithRevenue(amountsBySoldAt, settings?) {
  const sales = Object.entries(amountsBySoldAt).map(([soldAt, unitAmountMinor]) => ({
    soldAt,
    unitAmountMinor,
  }));
  return renderApp({ sales, settings });
}

function getMonthCard(name = /^\w+ revenue,/) {
  return screen.getByRole('button', { name });
}

test('compares up to the same time of the same day', async () => {
  await renderAppWithRevenue({
    '2026-11-30T23:59:59': 7_000,
    '2026-12-22T14:32:00': 10_000,
    '2026-12-22T14:33:00': 9_000,
    '2027-01-05T10:00:00': 11_200,
  });

  expect(getMonthCard()).toHaveTextContent(/\+12%vs 1–22 December$/);
});

test('compares 31 March with the whole of February', async () => {
  setNow('2027-03-31T09:00:00');

  await renderAppWithRevenue({ '2027-02-28T20:00:00': 10_000, '2027-03-02T08:00:00': 7_500 });

  expect(getMonthCard()).toHaveAccessibilityValue({ text: '−25% vs 1–28 February' });
});

test('compares 1 January with the morning of 1 December', async () => {
  setNow('2027-01-01T11:00:00');

  await renderAppWithRevenue({
    '2026-12-01T10:00:00': 2_000,
    '2026-12-01T15:00:00': 9_000,
    '2027-01-01T10:00:00': 3_000,
  });

  expect(getMonthCard()).toHaveAccessibilityValue({ text: '+50% vs 1 December' });
});

test('follows the clock without a new sale', async () => {
  await renderAppWithRevenue({ '2026-12-22T14:33:00': 1_000, '2027-01-05T10:00:00': 1_000 });

  await advanceTime(60_000);

  expect(getMonthCard()).toHaveAccessibilityValue({ text: '0% vs 1–22 December' });
});

test('shows the sale count in place of a badge with nothing to compare', async () => {
  await renderAppWithRevenue({ '2026-12-23T10:00:00': 1_000, '2027-01-05T10:00:00': 1_000 });

  expect(getMonthCard()).toHaveTextContent(/10\.00 €1 sale this month$/);
});

test('writes the comparison in French', async () => {
  await renderAppWithRevenue(
    { '2026-12-05T10:00:00': 10_000, '2027-01-05T10:00:00': 11_200 },
    { language: 'fr' },
  );

  expect(getMonthCard(/^Chiffre d’affaires/)).toHaveTextContent(/\+12 %vs 1er–22 décembre$/);
});
