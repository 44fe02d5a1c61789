import { screen } from '@testing-library/react-native';
import { listProductNames, renderHistory, selectPeriodUnit } from '../../support/history';
import { advanceTime, pressButton, returnToForeground } from '../../support/interactions';
import { setNow } from '../../support/time';

const sales = [
  { productName: 'Yule log', soldAt: '2026-12-24T10:00:00' },
  { productName: 'Galette', soldAt: '2027-01-06T10:00:00' },
  { productName: 'Quiche', soldAt: '2027-01-21T10:00:00' },
  { productName: 'Espresso', soldAt: '2027-01-22T10:00:00' },
];

test('opens on today', async () => {
  await renderHistory({ sales });

  expect(listProductNames()).toEqual(['Espresso']);
});

test('lists a month newest first', async () => {
  await renderHistory({ sales });

  await selectPeriodUnit('Month');

  expect(listProductNames()).toEqual(['Espresso', 'Quiche', 'Galette']);
});

test('keeps the selected date when the unit changes', async () => {
  await renderHistory({ sales });
  await selectPeriodUnit('Month');
  await pressButton('Previous period');

  await selectPeriodUnit('Year');

  expect(listProductNames()).toEqual(['Yule log']);
});

test('stops the next arrow at the current period', async () => {
  await renderHistory({ sales });
  await pressButton('Previous period');

  await pressButton('Next period');

  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('returns to the current period in one tap', async () => {
  await renderHistory({ sales });
  await pressButton('Previous period');
  await pressButton('Previous period');

  await pressButton('Wednesday 20 January, Back to today');

  expect(listProductNames()).toEqual(['Espresso']);
});

test('moves the current day at midnight', async () => {
  setNow('2027-01-22T23:59:59');
  await renderHistory({ sales });

  await advanceTime(1000);

  expect(screen.getByText('Saturday 23 January')).toBeOnTheScreen();
});

test('keeps a past day at midnight', async () => {
  setNow('2027-01-22T23:59:59');
  await renderHistory({ sales });
  await pressButton('Previous period');

  await advanceTime(1000);

  expect(listProductNames()).toEqual(['Quiche']);
});

test('moves the current week on returning to the foreground', async () => {
  await renderHistory({ sales });
  await selectPeriodUnit('Week');
  setNow('2027-01-25T08:00:00');

  await returnToForeground();

  expect(screen.getByText('25 – 31 January')).toBeOnTheScreen();
});
