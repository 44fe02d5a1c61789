import { buildListItems } from './listItems';

const history = {
  sales: [
    { id: 'tea', soldAt: '2027-01-22T11:00:00' },
    { id: 'flan', soldAt: '2027-01-22T10:00:00' },
    { id: 'quiche', soldAt: '2027-01-20T10:00:00' },
  ],
  dailyTotals: [],
};

test('puts a heading before each day', () => {
  const keys = buildListItems(history, 1).map(item => item.key);

  expect(keys).toEqual(['2027-01-22', 'tea', 'flan', '2027-01-20', 'quiche']);
});

test('marks the sales at the edges of a day', () => {
  const saleItems = buildListItems(history, 1).filter(item => item.type === 'sale');

  expect(saleItems).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});

test.each([
  [1, [0, 42, 105, 168, 210]],
  [1.6, [0, 56, 144, 232, 288]],
  [3, [0, 56, 144, 232, 288]],
])('at font scale %d the offsets are %j', (fontScale, expectedOffsets) => {
  expect(buildListItems(history, fontScale).map(item => item.offset)).toEqual(expectedOffsets);
});
