import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function resolveProjectPath(relativePath: string): string {
  return resolve(__dirname, '../..', relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function parseXml(relativePath: string) {
  return new DOMParser({ onError: onErrorStopParsing }).parseFromString(
    readText(relativePath),
    'text/xml',
  );
}
