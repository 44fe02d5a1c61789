import { Platform } from 'react-native';
import { nativePrint } from '../../test/native/modules/mockModules';
import { printService } from './printService';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativePrint.print.mockResolvedValue('report');
});

test('prints an unencoded path under the name of the file', async () => {
  await printService.printPdf('/cache/Café 抹茶 #1.pdf');

  expect(nativePrint.print).toHaveBeenCalledWith({
    filePath: '/cache/Café 抹茶 #1.pdf',
    jobName: 'Café 抹茶 #1',
  });
});

test.each([
  ['no value, as on iOS', undefined],
  ['the job name, as on Android', 'report'],
])('resolves when a cancellation reports %s', async (_description, nativeResult) => {
  nativePrint.print.mockResolvedValue(nativeResult);

  await expect(printService.printPdf('/cache/report.pdf')).resolves.toBeUndefined();
});

test('rejects when the file cannot be printed', async () => {
  nativePrint.print.mockRejectedValue(new Error('File not found'));

  await expect(printService.printPdf('/cache/report.pdf')).rejects.toThrow('File not found');
});

test.each([
  [699, 0],
  [700, 1],
])('on iOS, %i ms after the dialog closes, has resolved %i times', async (elapsedMs, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onResolve = jest.fn();
  printService.printPdf('/cache/report.pdf').then(onResolve);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onResolve).toHaveBeenCalledTimes(expected);
});
