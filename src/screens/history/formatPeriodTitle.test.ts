import { formatDate } from '../../i18n/dateFormat';
import { formatPeriodTitle } from './formatPeriodTitle';

test.each([
  ['en', 'day', '2027-01-22', 'Friday 22 January'],
  ['en', 'day', '2026-09-30', '30 September 2026'],
  ['en', 'week', '2027-01-22', '18 – 24 January'],
  ['en', 'week', '2027-01-01', '28 Dec – 3 Jan 2027'],
  ['en', 'week', '2026-12-24', '21 – 27 December 2026'],
  ['en', 'year', '2026-12-24', '2026'],
  ['fr', 'day', '2027-01-01', 'Vendredi 1er janvier'],
  ['fr', 'week', '2026-11-01', '26 oct. – 1er nov. 2026'],
  ['fr', 'month', '2026-08-15', 'Août 2026'],
])('in %s, the %s of %s is "%s"', (language, unit, anchorDate, expectedTitle) => {
  const title = formatPeriodTitle({ unit, anchorDate }, '2027-01-22', (date, style) =>
    formatDate(date, style, language),
  );

  expect(title).toBe(expectedTitle);
});
