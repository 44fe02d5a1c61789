import clamp from 'lodash/clamp';
import type { TextAlignment } from '../layout/boxes';
import { COLUMN_GAP, ROW_WIDTH } from '../layout/styles';
import { estimateMaxTextWidth } from '../layout/textMetrics';

/** Each holds its column's heading in both languages. */
const MIN_WIDTHS = { date: 104, category: 80, quantity: 36, unitAmount: 76, total: 80 };
const GAP_COUNT = 5;
/** The bounds of the category's share of the width that it divides with the product. */
const CATEGORY_SHARE = { min: 0.3, max: 0.45 };

type SaleColumnName = keyof typeof MIN_WIDTHS | 'product';

/** The text of one row of the sales table. */
export type SaleCells = Record<SaleColumnName, string>;

interface SaleColumn {
  name: SaleColumnName;
  width: number;
  alignment: TextAlignment;
}

/** Dates and numbers get the width of their widest value. Names wrap in the remaining width. */
export function layOutSaleColumns(sales: readonly SaleCells[]): SaleColumn[] {
  function measureColumn(name: keyof typeof MIN_WIDTHS): number {
    const distinctTexts = [...new Set(sales.map(sale => sale[name]))];
    return Math.max(MIN_WIDTHS[name], estimateMaxTextWidth(distinctTexts, 'body'));
  }

  const dateWidth = measureColumn('date');
  const numberColumns = (['quantity', 'unitAmount', 'total'] as const).map((name): SaleColumn => ({
    name,
    width: measureColumn(name),
    alignment: 'right',
  }));
  const namesWidth = numberColumns.reduce(
    (width, column) => width - column.width,
    ROW_WIDTH - GAP_COUNT * COLUMN_GAP - dateWidth,
  );
  const categoryWidth = Math.round(
    clamp(
      measureColumn('category'),
      namesWidth * CATEGORY_SHARE.min,
      namesWidth * CATEGORY_SHARE.max,
    ),
  );

  return [
    { name: 'date', width: dateWidth, alignment: 'left' },
    { name: 'product', width: namesWidth - categoryWidth, alignment: 'left' },
    { name: 'category', width: categoryWidth, alignment: 'left' },
    ...numberColumns,
  ];
}
