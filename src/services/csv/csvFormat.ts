import Papa from 'papaparse';
import { getDatePart } from '../../domain/localDate';
import { calculateLineTotal } from '../../domain/money';
import type { CategorizedSale } from '../../domain/sale';
import type { Language, Settings } from '../../domain/settings';
import { i18nInstances } from '../../i18n/instances';
import type { en } from '../../i18n/locales/en';
import { formatPlainAmount } from '../../i18n/numberFormat';

/** Without it, Excel reads the file in a legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
const DELIMITERS: Record<Language, string> = { en: ',', fr: ';' };

// Papa's own `escapeFormulae` pattern does not match a note that has several lines.
const FORMULA_PATTERN = /^[=+\-@＝＋－＠]/;
/** Text such as `007`, `1/2` or `2E5`, which a spreadsheet would turn into a number or a date. */
const NUMERIC_PATTERN = /^\d[\d\s.,:/%e-]*$/i;
/** A spreadsheet displays these as typed. From 12 digits, Excel uses scientific notation. */
const SHORT_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

interface CsvColumn {
  name: keyof typeof en.reports.csv.columns;
  isUserText?: boolean;
  getValue(sale: CategorizedSale): string;
}

/** Excel displays an apostrophe but not a tab. An importer may trim a tab, so a formula gets none. */
function escapeUserText(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  return NUMERIC_PATTERN.test(text) && !SHORT_INTEGER_PATTERN.test(text) ? `\t${text}` : text;
}

function createColumns({ language, decimals, currencySymbol }: Settings): CsvColumn[] {
  const { t } = i18nInstances[language];
  const uncategorizedLabel = t('common.uncategorized');
  const paymentLabels = t('common.paymentMethods', { returnObjects: true });
  const formatAmount = (amountMinor: number) => formatPlainAmount(amountMinor, decimals, language);

  return [
    { name: 'date', getValue: sale => getDatePart(sale.soldAt) },
    { name: 'time', getValue: sale => sale.soldAt.slice(-'HH:mm:ss'.length) },
    { name: 'product', isUserText: true, getValue: sale => sale.productName },
    {
      name: 'category',
      isUserText: true,
      getValue: sale => sale.categoryName ?? uncategorizedLabel,
    },
    { name: 'quantity', getValue: sale => String(sale.quantity) },
    { name: 'unitPrice', getValue: sale => formatAmount(sale.unitAmountMinor) },
    { name: 'total', getValue: sale => formatAmount(calculateLineTotal(sale)) },
    { name: 'currency', isUserText: true, getValue: () => currencySymbol },
    { name: 'paymentMethod', getValue: sale => paymentLabels[sale.paymentMethod ?? 'unspecified'] },
    { name: 'note', isUserText: true, getValue: sale => sale.note ?? '' },
    { name: 'createdAt', getValue: sale => sale.createdAt },
    { name: 'updatedAt', getValue: sale => sale.updatedAt },
    // An id can come from a restored file.
    { name: 'id', isUserText: true, getValue: sale => sale.id },
  ];
}

/** The file is `header` followed by the result of each call to `formatSales`. */
export function createCsvFormat(settings: Settings) {
  const { t } = i18nInstances[settings.language];
  const columns = createColumns(settings);
  const dialect = { delimiter: DELIMITERS[settings.language], newline: LINE_ENDING };
  const headings = columns.map(column => t(`reports.csv.columns.${column.name}`));
  const quotes = columns.map(column => column.isUserText === true);

  function formatSales(sales: readonly CategorizedSale[]): string {
    const rows = sales.map(sale =>
      columns.map(({ isUserText, getValue }) =>
        isUserText ? escapeUserText(getValue(sale)) : getValue(sale),
      ),
    );
    return Papa.unparse(rows, { ...dialect, quotes }) + LINE_ENDING;
  }

  return { header: BYTE_ORDER_MARK + Papa.unparse([headings], dialect) + LINE_ENDING, formatSales };
}
