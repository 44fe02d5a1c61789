import { calculateAverageSale } from '../../../domain/money';
import { createSectionHeading } from '../layout/boxes';
import type { Section } from '../layout/paginateSections';
import type { ReportContext } from '../loadReportContext';
import type { SalesSnapshot } from '../loadReportData';
import { createTileGrid } from './tileGrid';

const NO_VALUE = '—';

export function createKeyFigures(
  { decimals, formatter: { formatInteger, formatMoney }, t }: ReportContext,
  { totals, topProducts: [bestSeller] }: SalesSnapshot,
): Section {
  const averageMinor = calculateAverageSale(totals, decimals);
  const tiles = [
    { label: t('reportDocument.total'), value: formatMoney(totals.revenueMinor) },
    { label: t('reportDocument.saleCount'), value: formatInteger(totals.saleCount) },
    {
      label: t('reportDocument.averageSale'),
      value: averageMinor === null ? NO_VALUE : formatMoney(averageMinor),
    },
    {
      label: t('reportDocument.bestSeller'),
      value: bestSeller?.productName ?? NO_VALUE,
      isName: true,
    },
  ];
  return { headerRows: [], rows: [createTileGrid(tiles)] };
}

export function createPaymentSummary(
  { formatter, t }: ReportContext,
  { paymentTotals }: SalesSnapshot,
): Section {
  const tiles = paymentTotals.map(({ paymentMethod, revenueMinor }) => ({
    label: t(`common.paymentMethods.${paymentMethod ?? 'unspecified'}`),
    value: formatter.formatMoney(revenueMinor),
  }));
  return {
    headerRows: [createSectionHeading(t('reportDocument.byPaymentMethod'))],
    rows: [createTileGrid(tiles)],
  };
}
