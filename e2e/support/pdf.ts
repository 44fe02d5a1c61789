import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** The text of each page, with one table row on each line. */
export async function readPdfPages(bytes: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text;
}

export async function readPdfLines(bytes: Buffer): Promise<string[]> {
  return (await readPdfPages(bytes)).flatMap(pageText => pageText.split('\n'));
}

export async function listImageSizes(bytes: Buffer, pageNumber: number) {
  // On Node 20, PDF.js warns that it cannot convert the fonts, which images do not need.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const images = await extractImages(pdf, pageNumber);
  return images.map(({ width, height }) => ({ width, height }));
}
