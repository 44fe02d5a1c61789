import { createReportRequest, moveRangeBound } from './report';

test.each([
  ['daily', '2027-02-17', '2027-02-17'],
  ['weekly', '2027-02-15', '2027-02-21'],
  ['monthly', '2027-02-01', '2027-02-28'],
  ['quarterly', '2027-01-01', '2027-03-31'],
  ['yearly', '2027-01-01', '2027-12-31'],
])('a %s request for 2027-02-17 covers %s to %s', (rangeType, start, end) => {
  expect(createReportRequest(rangeType, '2027-02-17')).toMatchObject({ start, end });
});

test.each([
  ['start', '2027-01-05', { start: '2027-01-05', end: '2027-01-20' }],
  ['end', '2027-01-15', { start: '2027-01-10', end: '2027-01-15' }],
  ['start', '2027-01-21', { start: '2027-01-21', end: '2027-01-21' }],
  ['end', '2027-01-09', { start: '2027-01-09', end: '2027-01-09' }],
])('moves the %s of 10 to 20 January to %s', (bound, date, expectedRange) => {
  expect(moveRangeBound({ start: '2027-01-10', end: '2027-01-20' }, bound, date)).toEqual(
    expectedRange,
  );
});
