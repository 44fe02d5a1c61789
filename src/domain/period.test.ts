import { listDates, resolvePeriod, shiftPeriod } from './period';

test.each([
  ['day', '2027-01-22', '2027-01-22', '2027-01-22'],
  ['week', '2027-01-18', '2027-01-18', '2027-01-24'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2026-12-31', '2026-10-01', '2026-12-31'],
  ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
])('resolves the %s of %s', (unit, anchorDate, start, end) => {
  expect(resolvePeriod({ unit, anchorDate })).toEqual({ start, end });
});

test('shifts 31 March back to the last day of February', () => {
  const period = shiftPeriod({ unit: 'month', anchorDate: '2027-03-31' }, -1, '2027-03-31');

  expect(period.anchorDate).toBe('2027-02-28');
});

test('never shifts the anchor past today', () => {
  const period = shiftPeriod({ unit: 'month', anchorDate: '2026-12-31' }, 1, '2027-01-22');

  expect(period.anchorDate).toBe('2027-01-22');
});

test('lists each date once across the end of daylight saving time', () => {
  const dates = listDates({ start: '2026-10-24', end: '2026-10-26' });

  expect(dates).toEqual(['2026-10-24', '2026-10-25', '2026-10-26']);
});
