import { getEndOfDay, getStartOfDay } from '../../domain/localDate';
import type { SaleFilter } from '../../domain/sale';
import { toSearchKey } from '../../domain/text';
import type { SqlStatement, SqlValue } from './database';

/** Builds the WHERE condition of a filter. It selects one range of an index. */
export function buildSaleCondition(filter: SaleFilter): Required<SqlStatement> {
  const terms = ['deleted_at IS NULL', 'sold_at BETWEEN ? AND ?'];
  const parameters: SqlValue[] = [getStartOfDay(filter.range.start), getEndOfDay(filter.range.end)];

  const searchKey = toSearchKey(filter.searchText ?? '');
  if (searchKey !== '') {
    // Unlike LIKE, instr has no wildcard characters.
    terms.push('instr(search_key, ?) > 0');
    parameters.push(searchKey);
  }

  if (filter.paymentMethod === null) {
    terms.push('payment_method IS NULL');
  } else if (filter.paymentMethod !== undefined) {
    terms.push('payment_method = ?');
    parameters.push(filter.paymentMethod);
  }

  return { sql: terms.join(' AND '), parameters };
}
