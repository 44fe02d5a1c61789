import type { z } from 'zod';
import {
  addSaleToOverview,
  type BackupHeader,
  type BackupSummary,
  EMPTY_OVERVIEW,
} from '../../domain/backup';
import type { Sale } from '../../domain/sale';
import { BackupFileError } from './backupFileError';
import { createSaleSchema } from './backupFormat';
import { checkSignature, checkTrailer, parseHeader, parseSale } from './backupRecords';
import { parseJsonLine } from './jsonLines';

/** A line that is not JSON means a truncated file when it is the last, and else a corrupt one. */
type LineKind = 'signature' | 'header' | 'sale' | 'trailer' | 'malformed';

/** Validates a backup's lines in file order. Both methods throw `BackupFileError`. */
export function createBackupParser() {
  let previousKind: LineKind | null = null;
  let header: BackupHeader | null = null;
  let saleSchema: z.ZodType<Sale> | null = null;
  let overview = EMPTY_OVERVIEW;

  /** Returns the line's sale, or `null` for any other record. */
  function parseLine(line: string): Sale | null {
    if (previousKind === 'trailer' || previousKind === 'malformed') {
      throw new BackupFileError('corrupt', `a ${previousKind} line must be the last line`);
    }

    const record = parseJsonLine(line);
    if (previousKind === null) {
      checkSignature(line);
      previousKind = 'signature';
    } else if (record === undefined) {
      previousKind = 'malformed';
    } else if (saleSchema === null) {
      header = parseHeader(record);
      saleSchema = createSaleSchema(header);
      previousKind = 'header';
    } else if (Array.isArray(record)) {
      const sale = parseSale(record, saleSchema);
      overview = addSaleToOverview(overview, sale);
      previousKind = 'sale';
      return sale;
    } else {
      checkTrailer(record, overview);
      previousKind = 'trailer';
    }
    return null;
  }

  function finishFile(): BackupSummary {
    if (previousKind === null) {
      throw new BackupFileError('empty', 'the file must have a signature, received no line');
    }
    if (header === null || previousKind !== 'trailer') {
      throw new BackupFileError(
        'truncated',
        `the last line must be the trailer, received a ${previousKind} line`,
      );
    }
    return { ...header, overview };
  }

  return { parseLine, finishFile };
}
