import { type Box, createRow, createSectionHeading, createText } from '../layout/boxes';
import type { Section } from '../layout/paginateSections';
import { COLUMN_GAP, ROW_WIDTH, TEXT_STYLES } from '../layout/styles';
import { estimateMaxTextWidth } from '../layout/textMetrics';
import type { ReportContext } from '../loadReportContext';

const LABEL_WIDTH = 260;
const COUNT_WIDTH = 96;
const MIN_TOTAL_WIDTH = 120;
const GAP_COUNT = 3;
const MIN_ROWS_BEFORE_PAGE_BREAK = 7;
const MIN_ROWS_AFTER_PAGE_BREAK = 3;

export interface BarTableEntry {
  label: string;
  count: number;
  revenueMinor: number;
}

interface BarTable {
  heading: string;
  labelHeading: string;
  countHeading: string;
  entries: readonly BarTableEntry[];
  /** The field that the bars' lengths are proportional to. */
  barField: 'count' | 'revenueMinor';
}

function createBar(fraction: number, width: number): Box {
  const barWidth = Math.round(fraction * width);
  return {
    height: TEXT_STYLES.body.lineHeight,
    renderHtml: () =>
      `<div style="width:${width}px"><div class="bar" style="width:${barWidth}px"></div></div>`,
  };
}

/** A table whose rows have a label, a bar, a count and a total. */
export function createBarTable(
  { formatter: { formatInteger, formatMoney }, t }: ReportContext,
  { heading, labelHeading, countHeading, entries, barField }: BarTable,
): Section {
  const totals = entries.map(entry => formatMoney(entry.revenueMinor));
  const totalWidth = Math.max(MIN_TOTAL_WIDTH, estimateMaxTextWidth(totals, 'body'));
  const barWidth = ROW_WIDTH - GAP_COUNT * COLUMN_GAP - LABEL_WIDTH - COUNT_WIDTH - totalWidth;
  const maxValue = Math.max(...entries.map(entry => entry[barField]));

  return {
    headerRows: [
      createSectionHeading(heading),
      createRow('headerRow', [
        createText(labelHeading, 'columnHeading', LABEL_WIDTH + COLUMN_GAP + barWidth),
        createText(countHeading, 'columnHeading', COUNT_WIDTH, 'right'),
        createText(t('reportDocument.total'), 'columnHeading', totalWidth, 'right'),
      ]),
    ],
    rows: entries.map((entry, index) => ({
      ...createRow('bodyRow', [
        createText(entry.label, 'body', LABEL_WIDTH),
        createBar(entry[barField] / maxValue, barWidth),
        createText(formatInteger(entry.count), 'body', COUNT_WIDTH, 'right'),
        createText(formatMoney(entry.revenueMinor), 'body', totalWidth, 'right'),
      ]),
      isKeptWithPrevious:
        index < MIN_ROWS_BEFORE_PAGE_BREAK || entries.length - index < MIN_ROWS_AFTER_PAGE_BREAK,
    })),
  };
}
