import { screen } from '@testing-library/react-native';
import { listRowLabels, renderHistory, swipeRow } from '../../support/history';
import { advanceTime, fillField, openTab, pressButton } from '../../support/interactions';
import { pressSettingsRow } from '../../support/settings';
import { delayReads } from './delayReads';

/** Only the Dashboard reads from this time on, because History shows one day. */
const MONTH_START = '2027-01-01T00:00:00';

let database;

beforeEach(async () => {
  ({ database } = await renderHistory({
    sales: [{ productName: 'Flan' }, { productName: 'Tea', categoryName: 'Drinks' }],
  }));
});

describe('History, after a change made while it was hidden', () => {
  beforeEach(() => pressSettingsRow(/^Categories/));

  test('shows a renamed category', async () => {
    await pressButton(/^Rename Drinks/);
    await fillField('Category name', 'Hot drinks');
    await pressButton('Save');
    await pressButton('Back');

    await openTab('History');

    expect(listRowLabels()[0]).toBe('Tea, 2.50 €, 1 × 2.50 €, Hot drinks, 14:32');
  });

  test('shows the sales of a deleted category as uncategorised', async () => {
    await pressButton('Delete Drinks');
    await pressButton('Delete');
    await pressButton('Back');

    await openTab('History');

    expect(listRowLabels()[0]).toBe('Tea, 2.50 €, 1 × 2.50 €, Uncategorised, 14:32');
  });
});

describe('the hidden Dashboard', () => {
  test('does not read its month during a deletion', async () => {
    const executeSpy = jest.spyOn(database, 'execute');

    await swipeRow('Tea');

    const parameters = executeSpy.mock.calls.flatMap(([statement]) => statement.parameters);
    expect(parameters).not.toContain(MONTH_START);
  });

  test('does not read its month after one of its cards opened History', async () => {
    await openTab('Dashboard');
    await pressButton(/^Today’s sales/);
    const executeSpy = jest.spyOn(database, 'execute');

    await swipeRow('Tea');

    const parameters = executeSpy.mock.calls.flatMap(([statement]) => statement.parameters);
    expect(parameters).not.toContain(MONTH_START);
  });

  test('shows current figures on return without waiting for a read', async () => {
    await swipeRow('Tea');
    await advanceTime(500);
    delayReads(database, MONTH_START, 200);

    await openTab('Dashboard');

    expect(screen.getByRole('button', { name: /^Today’s revenue, 2\.50/ })).toBeOnTheScreen();
  });

  test('shows no skeleton on an immediate return', async () => {
    await swipeRow('Tea');
    delayReads(database, MONTH_START, 200);

    await openTab('Dashboard');

    expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
  });
});
