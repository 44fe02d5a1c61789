import { Platform } from 'react-native';
import '../../test/native/modules/androidPlatform';
import { nativeShare } from '../../test/native/modules/mockModules';
import { shareService } from './shareService';

const REPORT = { path: '/cache/report.pdf', mimeType: 'application/pdf', title: 'January sales' };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  nativeShare.open.mockResolvedValue({ success: true });
});

test.each([
  ['/cache/report.pdf', 'file:///cache/report.pdf'],
  ['/cache/Corner Café.pdf', 'file:///cache/Corner%20Caf%C3%A9.pdf'],
  ['/cache/抹茶.pdf', 'file:///cache/%E6%8A%B9%E8%8C%B6.pdf'],
  ['/cache/#1 100%?.pdf', 'file:///cache/%231%20100%25%3F.pdf'],
])('shares %s as %s', async (path, expected) => {
  await shareService.shareFile({ ...REPORT, path });

  expect(nativeShare.open.mock.calls[0][0].url).toBe(expected);
});

test('describes the file to the receiving app', async () => {
  await shareService.shareFile(REPORT);

  expect(nativeShare.open.mock.calls[0][0]).toMatchObject({
    type: 'application/pdf',
    subject: 'January sales',
  });
});

test.each([
  [true, 'shared'],
  [false, 'dismissed'],
])('maps the native success flag %p to "%s"', async (success, expected) => {
  nativeShare.open.mockResolvedValue({ success });

  expect(await shareService.shareFile(REPORT)).toBe(expected);
});

test('rejects when the share sheet fails', async () => {
  nativeShare.open.mockRejectedValue(new Error('not_available'));

  await expect(shareService.shareFile(REPORT)).rejects.toThrow('not_available');
});

test.each([
  [699, 0],
  [700, 1],
])('on iOS, %i ms after the sheet closes, has resolved %i times', async (elapsedMs, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onResolve = jest.fn();
  shareService.shareFile(REPORT).then(onResolve);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(onResolve).toHaveBeenCalledTimes(expected);
});
