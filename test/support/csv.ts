import Papa from 'papaparse';

/** Parses a CSV file into one object per row, keyed by the column headings. */
export function readCsvRows({ fileStorage }, { path }) {
  return Papa.parse(fileStorage.files.get(path).toString(), { header: true, skipEmptyLines: true })
    .data;
}

export function readSharedCsvRows(services) {
  return readCsvRows(services, services.shareService.shareFile.mock.lastCall[0]);
}
