import { addFile } from '../../test/native/modules/fileSystemModule';
import { nativeHtmlToPdf } from '../../test/native/modules/mockModules';
import { createPdfRenderer } from './pdfRenderer';

const PENDING_FOREVER = new Promise(() => {});

beforeEach(() => {
  addFile('/cache/1.pdf', '%PDF');
  nativeHtmlToPdf.convert.mockResolvedValue({ filePath: '/cache/1.pdf' });
});

test('returns the path of the rendered file', async () => {
  expect(await createPdfRenderer().renderPdf('<p>Sales</p>')).toBe('/cache/1.pdf');
});

test('requests white A4 pages without margins in the temporary directory', async () => {
  await createPdfRenderer().renderPdf('<p>Sales</p>');

  expect(nativeHtmlToPdf.convert).toHaveBeenCalledWith({
    html: '<p>Sales</p>',
    width: 595.28,
    height: 841.89,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test.each(['/cache/empty.pdf', '/cache/missing.pdf'])(
  'rejects when the library resolves with %s',
  async filePath => {
    addFile('/cache/empty.pdf', '');
    nativeHtmlToPdf.convert.mockResolvedValue({ filePath });

    await expect(createPdfRenderer().renderPdf('<p>Sales</p>')).rejects.toThrow('wrote no data');
  },
);

test('rejects when the library never settles', async () => {
  nativeHtmlToPdf.convert.mockReturnValue(PENDING_FOREVER);
  const failure = createPdfRenderer()
    .renderPdf('<p>Sales</p>')
    .catch(error => error.message);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await failure).toBe('generatePDF did not settle within 60000 ms');
});

test('starts no render while another is running', async () => {
  nativeHtmlToPdf.convert.mockReturnValue(PENDING_FOREVER);
  const renderer = createPdfRenderer();
  renderer.renderPdf('<p>First</p>');

  renderer.renderPdf('<p>Second</p>');
  await jest.advanceTimersByTimeAsync(1000);

  expect(nativeHtmlToPdf.convert).toHaveBeenCalledTimes(1);
});

test('runs a queued render after a failed one', async () => {
  nativeHtmlToPdf.convert.mockRejectedValueOnce({ code: 'PDF_WRITE_FAILED' });
  const renderer = createPdfRenderer();

  const [, second] = await Promise.allSettled([
    renderer.renderPdf('<p>First</p>'),
    renderer.renderPdf('<p>Second</p>'),
  ]);

  expect(second).toEqual({ status: 'fulfilled', value: '/cache/1.pdf' });
});
