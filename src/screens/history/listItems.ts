import { getDatePart, type LocalDate } from '../../domain/localDate';
import { ZERO_TOTALS } from '../../domain/money';
import type { CategorizedSale } from '../../domain/sale';
import type { DailyTotals } from '../../domain/totals';
import type { History } from '../../services/history/loadHistory';
import { spacing } from '../../theme/metrics';
import { type TextSize, textSizes } from '../../theme/typography';

interface ItemLayout {
  key: string;
  offset: number;
  height: number;
}

interface HeadingItem extends ItemLayout {
  type: 'heading';
  totals: DailyTotals;
}

interface SaleItem extends ItemLayout {
  type: 'sale';
  sale: CategorizedSale;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export type ListItem = HeadingItem | SaleItem;

function scaleLineHeight(size: TextSize, fontScale: number): number {
  const { lineHeight, maxScale } = textSizes[size];
  return Math.ceil(lineHeight * Math.min(fontScale, maxScale));
}

/**
 * Puts a heading before each day's sales. Heights are calculated rather than measured, so that the
 * scroll position stays exact when thousands of unmounted rows above it change their index.
 */
export function buildListItems({ sales, dailyTotals }: History, fontScale: number): ListItem[] {
  const headingHeight = scaleLineHeight('body', fontScale) + spacing.xl;
  const saleHeight =
    scaleLineHeight('body', fontScale) + scaleLineHeight('caption', fontScale) + spacing.xxl;
  const totalsByDate = new Map(dailyTotals.map(totals => [totals.date, totals]));
  const items: ListItem[] = [];
  let offset = 0;

  function isSoldOn(saleIndex: number, date: LocalDate) {
    return sales[saleIndex]?.soldAt.startsWith(date) ?? false;
  }

  sales.forEach((sale, index) => {
    const date = getDatePart(sale.soldAt);
    const isFirstOfDay = !isSoldOn(index - 1, date);
    if (isFirstOfDay) {
      const totals = totalsByDate.get(date) ?? { date, ...ZERO_TOTALS };
      items.push({ type: 'heading', key: date, offset, height: headingHeight, totals });
      offset += headingHeight;
    }
    items.push({
      type: 'sale',
      key: sale.id,
      offset,
      height: saleHeight,
      sale,
      isFirstOfDay,
      isLastOfDay: !isSoldOn(index + 1, date),
    });
    offset += saleHeight;
  });

  return items;
}

export function getItemLayout(items: ArrayLike<ListItem> | null | undefined, index: number) {
  const item = items?.[index];
  return { index, offset: item?.offset ?? 0, length: item?.height ?? 0 };
}
