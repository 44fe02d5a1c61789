import { buildFileName } from './exportFiles';

test.each([
  [['Corner Café', '2027-01'], 'Corner-Café_2027-01.pdf'],
  [['../A/B: 100% "C"?', 'Sales'], 'A-B-100-C_Sales.pdf'],
  [['抹茶屋', 'Sales'], '抹茶屋_Sales.pdf'],
  [['', '🥐', 'Sales'], 'Sales.pdf'],
  [['a'.repeat(100)], `${'a'.repeat(40)}.pdf`],
])('builds a file name from %j', (nameParts, expectedFileName) => {
  expect(buildFileName(nameParts, 'pdf')).toBe(expectedFileName);
});
