import { countDaysSince, isBackupOverdue } from './backup';

test.each([
  ['2027-01-22T00:00:00', 0],
  ['2027-01-21T23:59:59', 1],
  ['2026-10-22T12:00:00', 92],
  ['2027-01-23T00:30:00', 0],
])('counts the days from %s to 22 January 2027 as %i', (dateTime, expected) => {
  expect(countDaysSince(dateTime, '2027-01-22')).toBe(expected);
});

test.each([
  [null, false],
  ['2027-01-02T00:00:00', false],
  ['2027-01-01T23:59:59', true],
])(
  'on 31 January, a first uncovered change at %p is overdue: %p',
  (firstUncoveredChangeAt, expected) => {
    expect(isBackupOverdue({ hasSales: true, firstUncoveredChangeAt }, '2027-01-31')).toBe(
      expected,
    );
  },
);
