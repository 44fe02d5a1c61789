import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { listProductNames, renderHistory } from '../../support/history';
import { advanceTime, fillField, openTab, pressButton } from '../../support/interactions';
import { delayReads } from './delayReads';

const SEARCH_LABEL = 'Search products';

const sales = [
  { productName: 'Éclair', unitAmountMinor: 300, quantity: 2 },
  { productName: 'éclair', unitAmountMinor: 300, quantity: 2 },
  { productName: 'Flan', quantity: 3 },
];

let services;

beforeEach(async () => {
  services = await renderHistory({ sales });
});

describe('with two spellings of one product', () => {
  test('finds both without the accent', async () => {
    await fillField(SEARCH_LABEL, 'eclair');

    expect(listProductNames()).toEqual(['éclair', 'Éclair']);
  });

  test('totals both', async () => {
    await fillField(SEARCH_LABEL, 'eclair');

    expect(screen.getByLabelText('Day total, 2 sales, 12.00 €')).toBeOnTheScreen();
  });

  test('counts both for the best seller', async () => {
    await openTab('Dashboard');

    expect(screen.getByRole('button', { name: /^Best seller, éclair/ })).toBeOnTheScreen();
  });
});

test('quotes a search that has no match', async () => {
  await fillField(SEARCH_LABEL, ' <b>Tea & "cake" ');

  expect(screen.getByText('No match for ‘<b>Tea & "cake"’')).toBeOnTheScreen();
});

test('lists every sale once the search is cleared', async () => {
  await fillField(SEARCH_LABEL, 'flan');

  await pressButton('Clear search');

  expect(listProductNames()).toEqual(['Flan', 'éclair', 'Éclair']);
});

test('never replaces a newer result with that of a slow, older search', async () => {
  delayReads(services.database, 'ecl', 200);
  await fillField(SEARCH_LABEL, 'ecl');
  await fillField(SEARCH_LABEL, 'flan');

  await advanceTime(1000);

  expect(listProductNames()).toEqual(['Flan']);
});

test('runs no query for a text that was replaced during a slow search', async () => {
  const executeSpy = delayReads(services.database, 'f', 200);
  await fillField(SEARCH_LABEL, 'f');
  await fillField(SEARCH_LABEL, 'fl');
  await fillField(SEARCH_LABEL, 'fla');

  await advanceTime(1000);

  expect(executeSpy.mock.calls.flatMap(([statement]) => statement.parameters)).not.toContain('fl');
});

describe('with the keyboard open', () => {
  function emitKeyboardEvent(eventName: string) {
    const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 };
    return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  }

  beforeEach(async () => {
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');
    await emitKeyboardEvent('keyboardDidShow');
  });

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('hides the title', () => {
    expect(screen.queryByRole('heading', { name: 'History' })).not.toBeOnTheScreen();
  });

  test('shows the title again once the keyboard closes', async () => {
    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });
});
