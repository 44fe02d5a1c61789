import fc from 'fast-check';
import { sumHeights } from './boxes';
import { paginateSections } from './paginateSections';

function buildRow(name, height = 100, isKeptWithPrevious = false) {
  return { height, isKeptWithPrevious, renderHtml: () => name, name };
}

/** Omits the spacers between sections, which have no name. */
function listNames(pages) {
  return pages.map(page => page.map(box => box.name).filter(Boolean));
}

const HEADER = buildRow('header');
const [A, B, C] = ['a', 'b', 'c'].map(name => buildRow(name));
const SUBTOTAL = buildRow('subtotal', 100, true);
const TOTAL = buildRow('total', 100, true);

test.each([
  ['fills a page exactly', [A, B, C], [['header', 'a', 'b', 'c']]],
  [
    'repeats the header on the next page',
    [A, B, C, buildRow('d')],
    [
      ['header', 'a', 'b', 'c'],
      ['header', 'd'],
    ],
  ],
  [
    'moves a tall row whole',
    [A, buildRow('tall', 201)],
    [
      ['header', 'a'],
      ['header', 'tall'],
    ],
  ],
  [
    'moves a row with its subtotal',
    [A, B, C, SUBTOTAL],
    [
      ['header', 'a', 'b'],
      ['header', 'c', 'subtotal'],
    ],
  ],
  [
    'moves the last subtotal with the total',
    [A, B, SUBTOTAL, TOTAL],
    [
      ['header', 'a'],
      ['header', 'b', 'subtotal', 'total'],
    ],
  ],
  ['omits a section without rows', [], []],
])('%s', (_title, rows, expectedNames) => {
  const pages = paginateSections([{ headerRows: [HEADER], rows }], 400);

  expect(listNames(pages)).toEqual(expectedNames);
});

test('moves a header with its first row when the gap before it does not fit', () => {
  const sections = [
    { headerRows: [], rows: [A, B] },
    { headerRows: [HEADER], rows: [C] },
  ];

  expect(listNames(paginateSections(sections, 400))).toEqual([
    ['a', 'b'],
    ['header', 'c'],
  ]);
});

describe('for any sections', () => {
  const sectionsArbitrary = fc
    .array(fc.array(fc.integer({ min: 26, max: 350 }), { maxLength: 60 }))
    .map(heightLists =>
      heightLists.map((heights, sectionIndex) => ({
        headerRows: [buildRow(undefined, 60)],
        rows: heights.map((height, index) =>
          buildRow(`${sectionIndex}.${index}`, height, index % 3 === 2),
        ),
      })),
    );

  test('keeps each row once, in order', () => {
    fc.assert(
      fc.property(sectionsArbitrary, sections => {
        const expectedNames = listNames(sections.map(section => section.rows)).flat();

        expect(listNames(paginateSections(sections, 1000)).flat()).toEqual(expectedNames);
      }),
    );
  });

  test('overfills no page', () => {
    fc.assert(
      fc.property(sectionsArbitrary, sections => {
        const heights = paginateSections(sections, 1000).map(sumHeights);

        expect(heights.filter(height => height > 1000)).toEqual([]);
      }),
    );
  });
});
