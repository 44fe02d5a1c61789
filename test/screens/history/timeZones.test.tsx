import { screen } from '@testing-library/react-native';
import {
  listDayHeadings,
  listRowLabels,
  renderHistory,
  selectPeriodUnit,
} from '../../support/history';
import { fillField, openTab, pressButton, returnToForeground } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { addSale } from '../../support/saleForm';
import { setNow, setTimeZone } from '../../support/time';

describe('a sale on 31 March at 19:30 in America/Mexico_City', () => {
  beforeEach(async () => {
    setNow('2026-03-31T19:30:00', 'America/Mexico_City');
    await renderHistory();
    await addSale({ amountText: '40' });
    setNow('2026-04-01T09:00:00', 'America/Mexico_City');
    await returnToForeground();
    await selectPeriodUnit('Month');
  });

  test('does not count in April', () => {
    expect(screen.getByLabelText('Month total, 0 sales, 0.00 €')).toBeOnTheScreen();
  });

  test('counts in March', async () => {
    await pressButton('Previous period');

    expect(screen.getByLabelText('Month total, 1 sale, 40.00 €')).toBeOnTheScreen();
  });
});

describe('a sale on 1 July at 00:30 in Europe/Paris, seen on 30 June in America/Montreal', () => {
  beforeEach(async () => {
    setNow('2026-07-01T00:30:00', 'Europe/Paris');
    await renderHistory();
    await addSale({ amountText: '9' });
    setTimeZone('America/Montreal');
    await returnToForeground();
    await selectPeriodUnit('Week');
  });

  test('keeps its date', () => {
    expect(listDayHeadings()).toEqual(['Wednesday 1 July, 1 sale, 9.00 €']);
  });

  test('keeps its time through an edit', async () => {
    await pressButton(/^Espresso,/);
    await fillField('Quantity', '2');

    await pressButton('Save');

    expect(listRowLabels()).toEqual(['Espresso, 18.00 €, 2 × 9.00 €, Uncategorised, 00:30']);
  });
});

describe('a sale on each day around the end of daylight saving time in Europe/Paris', () => {
  beforeEach(async () => {
    setNow('2026-10-28T23:45:00', 'Europe/Paris');
    await renderApp({
      sales: [22, 23, 24, 25, 26, 27, 28].map(day => ({
        soldAt: `2026-10-${day}T23:30:00`,
        unitAmountMinor: 1000,
      })),
    });
  });

  test('gives seven equal bars', () => {
    const barName = /^(Today|Yesterday|\w+ \d+ October), 10\.00\s€$/;

    expect(screen.getAllByRole('button', { name: barName })).toHaveLength(7);
  });

  test('counts the last hour of the 25-hour Sunday in its week', async () => {
    await openTab('History');
    await selectPeriodUnit('Week');

    await pressButton('Previous period');

    expect(screen.getByLabelText('Week total, 4 sales, 40.00 €')).toBeOnTheScreen();
  });
});

describe('sales around the new year', () => {
  beforeEach(async () => {
    setNow('2027-01-04T18:00:00');
    await renderHistory({
      sales: [
        { soldAt: '2026-12-31T12:00:00', unitAmountMinor: 1000 },
        { soldAt: '2027-01-03T12:00:00', unitAmountMinor: 2000 },
        { soldAt: '2027-01-04T12:00:00', unitAmountMinor: 4000 },
      ],
    });
  });

  test('total 60.00 in 2027', async () => {
    await selectPeriodUnit('Year');

    expect(screen.getByLabelText('Year total, 2 sales, 60.00 €')).toBeOnTheScreen();
  });

  test.each([
    ['Week', 'Week total, 2 sales, 30.00 €'],
    ['Year', 'Year total, 1 sale, 10.00 €'],
  ])('give the previous %s the footer "%s"', async (unitName, expectedFooter) => {
    await selectPeriodUnit(unitName);

    await pressButton('Previous period');

    expect(screen.getByLabelText(expectedFooter)).toBeOnTheScreen();
  });
});
