import { createFormatter } from './formatter';

function buildFormatter(overrides) {
  return createFormatter({
    language: 'en',
    currencySymbol: '€',
    currencyPosition: 'after',
    decimals: 2,
    uses24HourClock: true,
    ...overrides,
  });
}

test.each([
  [5, {}, '0.05\u00a0€'],
  [2_999_999_997, {}, '29,999,999.97\u00a0€'],
  [1250, { language: 'fr' }, '12,50\u00a0€'],
  [123_450, { language: 'fr' }, '1\u00a0234,50\u00a0€'],
  [750, { currencySymbol: '$', currencyPosition: 'before' }, '$7.50'],
  [750, { currencySymbol: 'CHF', currencyPosition: 'before' }, 'CHF\u00a07.50'],
  [50_000, { currencySymbol: '¥', decimals: 0 }, '500\u00a0¥'],
  [250, { currencySymbol: '¥', decimals: 0 }, '2.50\u00a0¥'],
  [2 ** 53 - 1, {}, '90,071,992,547,409.91\u00a0€'],
  [2 ** 53, {}, 'Unavailable'],
])('formats %p hundredths with %j as %p', (amountMinor, options, expectedText) => {
  expect(buildFormatter(options).formatMoney(amountMinor)).toBe(expectedText);
});

test.each([
  ['en', '2027-01-22', '2027-01-22', '22 January 2027'],
  ['en', '2027-01-18', '2027-01-24', '18 – 24 January 2027'],
  ['en', '2027-01-01', '2027-03-31', '1 January – 31 March 2027'],
  ['en', '2026-12-28', '2027-01-03', '28 December 2026 – 3 January 2027'],
  ['fr', '2027-02-01', '2027-02-28', '1er – 28 février 2027'],
])('formats in %s the range from %s to %s', (language, start, end, expectedText) => {
  expect(buildFormatter({ language }).formatDateRange({ start, end })).toBe(expectedText);
});

test.each([
  ['2027-01-22', 'Aujourd’hui'],
  ['2027-01-21', 'Hier'],
  ['2027-01-20', 'Mercredi 20 janvier'],
  ['2026-12-31', 'Jeudi 31 décembre 2026'],
])('names %s relative to 22 January 2027 as %p', (date, expectedText) => {
  const { formatRelativeDate } = buildFormatter({ language: 'fr' });

  expect(formatRelativeDate(date, '2027-01-22', 'weekdayDayMonth')).toBe(expectedText);
});

test.each([
  ['14:32', true, '14:32'],
  ['14:32', false, '2:32\u00a0PM'],
  ['00:05', false, '12:05\u00a0AM'],
])('formats %s with uses24HourClock %p', (time, uses24HourClock, expectedText) => {
  expect(buildFormatter({ uses24HourClock }).formatTime(time)).toBe(expectedText);
});
