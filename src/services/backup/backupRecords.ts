import type { z } from 'zod';
import type { BackupHeader } from '../../domain/backup';
import type { SaleTotals } from '../../domain/money';
import type { Sale } from '../../domain/sale';
import { BackupFileError } from './backupFileError';
import {
  headerSchema,
  SALE_FIELDS,
  SIGNATURE,
  signatureSchema,
  trailerSchema,
} from './backupFormat';
import { parseJsonLine } from './jsonLines';

function parseRecord<Output>(schema: z.ZodType<Output>, record: unknown): Output {
  const result = schema.safeParse(record);
  if (!result.success) {
    throw new BackupFileError('corrupt', `record must match its schema: ${result.error.message}`);
  }
  return result.data;
}

export function checkSignature(line: string): void {
  const { data: signature } = signatureSchema.safeParse(parseJsonLine(line));
  if (!signature) {
    const expectedLine = JSON.stringify(SIGNATURE);
    throw new BackupFileError(
      expectedLine.startsWith(line) && line.includes('tillday') ? 'truncated' : 'unknownFormat',
      `the first line must be ${expectedLine}, received ${line.slice(0, expectedLine.length)}`,
    );
  }
  if (signature.version > SIGNATURE.version) {
    throw new BackupFileError(
      'newerVersion',
      `version must be at most ${SIGNATURE.version}, received ${signature.version}`,
    );
  }
}

export function parseHeader(record: unknown): BackupHeader {
  return parseRecord(headerSchema, record);
}

export function parseSale(values: readonly unknown[], saleSchema: z.ZodType<Sale>): Sale {
  const fields: Record<string, unknown> = { deletedAt: null };
  SALE_FIELDS.forEach((field, index) => {
    fields[field] = values[index];
  });
  return parseRecord(saleSchema, fields);
}

export function checkTrailer(record: unknown, { saleCount, revenueMinor }: SaleTotals): void {
  const trailer = parseRecord(trailerSchema, record);
  if (trailer.saleCount !== saleCount || trailer.revenueMinor !== revenueMinor) {
    const expectedLine = JSON.stringify({ saleCount, revenueMinor });
    throw new BackupFileError(
      'corrupt',
      `the trailer must be ${expectedLine}, received ${JSON.stringify(trailer)}`,
    );
  }
}
