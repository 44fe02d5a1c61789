import { screen } from '@testing-library/react-native';
import {
  confirmPicker,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../support/interactions';
import { setNow } from '../../support/time';
import { listLabels, openReports, selectMoreRange } from './openReports';

beforeEach(() =>
  openReports({
    sales: [
      { soldAt: '2026-06-15T10:00:00', unitAmountMinor: 3200 },
      { soldAt: '2026-11-15T10:00:00', unitAmountMinor: 1600 },
      { soldAt: '2026-12-31T23:59:59', unitAmountMinor: 800 },
      { soldAt: '2027-01-01T00:00:00', unitAmountMinor: 400 },
      { soldAt: '2027-01-18T10:00:00', unitAmountMinor: 200 },
      { soldAt: '2027-01-22T10:00:00', unitAmountMinor: 100 },
    ],
  }),
);

test('opens on the current month', () => {
  expect(listLabels(/^Report date/)).toEqual(['Report date, 22 January 2027, 1 – 31 January 2027']);
});

test.each([
  ['Daily', 'Total, 1.00\u00a0€, 1 sale'],
  ['Weekly', 'Total, 3.00\u00a0€, 2 sales'],
  ['Monthly', 'Total, 7.00\u00a0€, 3 sales'],
])('totals the current %s range', async (name, expectedLabel) => {
  await pressControl('radio', name);

  expect(listLabels(/^Total/)).toEqual([expectedLabel]);
});

test.each([
  ['Quarterly', 'Total, 24.00\u00a0€, 2 sales'],
  ['Yearly', 'Total, 56.00\u00a0€, 3 sales'],
])('totals the previous %s range', async (name, expectedLabel) => {
  await selectMoreRange(name);

  await pressButton('Previous period');

  expect(listLabels(/^Total/)).toEqual([expectedLabel]);
});

test('names the last segment after the chosen range type', async () => {
  await selectMoreRange('Yearly');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Yearly');
});

test('stops the next arrow at the current period', () => {
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('resolves the range around a picked date', async () => {
  await pressControl('radio', 'Weekly');
  await pressButton(/^Report date/);

  await confirmPicker('2026-12-30');

  expect(screen.getByText('28 December 2026 – 3 January 2027')).toBeOnTheScreen();
});

test('moves to the new month on a later day', async () => {
  setNow('2027-02-01T08:00:00');

  await returnToForeground();

  expect(screen.getByText('1 – 28 February 2027')).toBeOnTheScreen();
});

describe('a custom range', () => {
  beforeEach(() => selectMoreRange('Custom'));

  test('starts as the previous range, up to today', () => {
    expect(listLabels(/^(From|To),/)).toEqual(['From, 1 January 2027', 'To, 22 January 2027']);
  });

  test.each([
    [/^From,/, '2026-12-31', 'Total, 15.00\u00a0€, 4 sales'],
    [/^To,/, '2027-01-18', 'Total, 6.00\u00a0€, 2 sales'],
  ])('includes the day picked for %s', async (buttonName, date, expectedLabel) => {
    await pressButton(buttonName);

    await confirmPicker(date);

    expect(listLabels(/^Total/)).toEqual([expectedLabel]);
  });
});
