import { nativePrint } from '../../test/native/modules/mockModules';
import { printService } from './printService';

test('prints an unencoded path under the name of the file', async () => {
  await printService.printPdf('/cache/Café 抹茶 #1.pdf');

  expect(nativePrint.print).toHaveBeenCalledWith({
    filePath: '/cache/Café 抹茶 #1.pdf',
    jobName: 'Café 抹茶 #1',
  });
});

test.each([
  ['iOS', undefined],
  ['Android', 'report'],
])('resolves without a value on cancellation on %s', async (_platform, nativeResult) => {
  nativePrint.print.mockResolvedValue(nativeResult);

  await expect(printService.printPdf('/cache/report.pdf')).resolves.toBeUndefined();
});

test('rejects when the file cannot be printed', async () => {
  nativePrint.print.mockRejectedValue(new Error('File not found'));

  await expect(printService.printPdf('/cache/report.pdf')).rejects.toThrow('File not found');
});
