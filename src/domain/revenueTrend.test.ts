import { createRevenueTrend } from './revenueTrend';

function buildDay(date, revenueMinor) {
  return { date, revenueMinor, saleCount: 1 };
}

test.each([
  ['2026-01-07', 'day', 7],
  ['2026-01-31', 'day', 31],
  ['2026-03-31', 'week', 14],
  ['2026-12-31', 'month', 12],
  ['2029-06-30', 'year', 4],
])('charts 2026-01-01 to %s by %s, in %i buckets', (end, expectedUnit, expectedCount) => {
  const { unit, buckets } = createRevenueTrend([buildDay('2026-01-02', 100)], {
    start: '2026-01-01',
    end,
  });

  expect([unit, buckets.length]).toEqual([expectedUnit, expectedCount]);
});

test('gives a day without sales a zero', () => {
  const { buckets } = createRevenueTrend([buildDay('2027-01-02', 400)], {
    start: '2027-01-01',
    end: '2027-01-03',
  });

  expect(buckets.map(bucket => bucket.revenueMinor)).toEqual([0, 400, 0]);
});

test('cuts the first week at the start of the range', () => {
  const days = [
    buildDay('2027-01-01', 100),
    buildDay('2027-01-03', 200),
    buildDay('2027-01-04', 400),
  ];

  const { buckets } = createRevenueTrend(days, { start: '2027-01-01', end: '2027-03-31' });

  expect(buckets[0]).toEqual({
    start: '2027-01-01',
    end: '2027-01-03',
    revenueMinor: 300,
    saleCount: 2,
  });
});

test('cuts the last week at the end of the range', () => {
  const { buckets } = createRevenueTrend([], { start: '2027-01-01', end: '2027-03-31' });

  expect(buckets.at(-1)).toMatchObject({ start: '2027-03-29', end: '2027-03-31' });
});

test('omits the years before the first sale', () => {
  const { buckets } = createRevenueTrend([buildDay('2026-05-01', 100)], {
    start: '1900-01-01',
    end: '2027-01-22',
  });

  expect(buckets.map(bucket => bucket.start)).toEqual(['2026-01-01', '2027-01-01']);
});
