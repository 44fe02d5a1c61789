import { Buffer } from 'buffer';
import type { FileStorage } from '../appServices';

const CHUNK_BYTE_COUNT = 256 * 1024;
const MAX_LINE_BYTE_COUNT = 4 * 1024 * 1024;
const LINE_FEED = 0x0a;

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Writes ASCII only, so that a mail client or an editor that re-encodes the file alters no text. */
export function appendJsonLines(
  fileStorage: FileStorage,
  path: string,
  records: readonly unknown[],
): Promise<void> {
  const text = records.map(record => `${JSON.stringify(record)}\n`).join('');
  return fileStorage.appendText(path, text.replace(/[\u0080-\uffff]/g, escapeCodeUnit));
}

/** Returns `undefined` when the line is not JSON. */
export function parseJsonLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** `trim` removes a carriage return and a byte order mark. */
function decodeLines(bytes: Buffer, byteCount: number): string[] {
  const lines = bytes.toString('utf8', 0, byteCount).split('\n');
  return lines.map(line => line.trim()).filter(line => line !== '');
}

/** Passes the file's non-blank lines to `handleLines`, with one chunk in memory at a time. */
export async function forEachLineBatch(
  fileStorage: FileStorage,
  path: string,
  handleLines: (lines: string[], readByteCount: number) => Promise<void>,
): Promise<void> {
  let offset = 0;
  let partialLine: Uint8Array = new Uint8Array();
  let isEndOfFile = false;

  while (!isEndOfFile) {
    const chunk = await fileStorage.readBytes(path, offset, CHUNK_BYTE_COUNT);
    offset += chunk.length;
    isEndOfFile = chunk.length === 0;

    const bytes = Buffer.concat([partialLine, chunk]);
    // An oversized line is cut, so a file without line feeds fails to parse before it fills memory.
    const isLineCut = isEndOfFile || partialLine.length > MAX_LINE_BYTE_COUNT;
    const decodedByteCount = isLineCut ? bytes.length : bytes.lastIndexOf(LINE_FEED) + 1;
    partialLine = bytes.subarray(decodedByteCount);
    await handleLines(decodeLines(bytes, decodedByteCount), offset);
  }
}
