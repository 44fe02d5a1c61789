import {
  chooseFile,
  openBackupScreen,
  openDeleteAllDialog,
  pressBackUp,
} from '../support/backupScreen';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { CAFE_DATA, readStoredData } from '../support/storedData';

test('a restore after "Delete all data" brings back every stored field', async () => {
  const services = await renderApp({
    ...CAFE_DATA,
    settings: { ...CAFE_DATA.settings, language: 'en' },
  });
  await openBackupScreen();
  await pressBackUp();
  const [{ path }] = services.shareService.shareFile.mock.lastCall;
  const backupBytes = services.fileStorage.files.get(path);
  const expected = await readStoredData(services);
  await pressButton('Back');
  await openDeleteAllDialog();
  await pressButton('Delete everything');

  await pressButton('Restore a backup');
  await chooseFile(services, backupBytes);
  await pressButton('Restore');

  expect(await readStoredData(services)).toEqual(expected);
});
