import { calculateAverageDay, sumByDate, sumByHour, sumByWeekday } from './busiestTimes';

function buildHour(date, hour, revenueMinor = 100) {
  return { date, hour, revenueMinor, saleCount: 1 };
}

test('adds up the hours of a date', () => {
  const days = sumByDate([buildHour('2027-01-04', 9, 100), buildHour('2027-01-04', 15, 250)]);

  expect(days).toEqual([{ date: '2027-01-04', revenueMinor: 350, saleCount: 2 }]);
});

test('adds up the same hour of different dates', () => {
  const hours = sumByHour([buildHour('2027-01-04', 9, 100), buildHour('2027-01-05', 9, 250)]);

  expect(hours).toContainEqual({ hour: 9, revenueMinor: 350, saleCount: 2 });
});

test.each([
  [12, [8, 18]],
  [0, [0, 18]],
  [23, [8, 23]],
])('with a sale in hour %i, the hours span %j', (hour, expectedSpan) => {
  const hours = sumByHour([buildHour('2027-01-04', hour)]);

  expect([hours[0].hour, hours.at(-1).hour]).toEqual(expectedSpan);
});

test('counts the trading days of each weekday, Monday first', () => {
  const days = ['2027-01-03', '2027-01-04', '2027-01-11'].map(date => buildHour(date, 9));

  expect(sumByWeekday(days).map(totals => totals.tradingDayCount)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});

test.each([
  [
    { revenueMinor: 1001, saleCount: 5, tradingDayCount: 2 },
    { revenueMinor: 501, saleCount: 2.5 },
  ],
  [
    { revenueMinor: 0, saleCount: 0, tradingDayCount: 0 },
    { revenueMinor: 0, saleCount: 0 },
  ],
])('the average day of %j is %j', (weekdayTotals, expectedAverage) => {
  expect(calculateAverageDay(weekdayTotals, 2)).toEqual(expectedAverage);
});
