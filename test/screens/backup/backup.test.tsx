import { screen } from '@testing-library/react-native';
import { openBackupScreen, pressBackUp } from '../../support/backupScreen';
import { advanceTime, openTab, pressButton } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';
import { seedServices } from '../../support/seedServices';
import { setNow } from '../../support/time';

const DECEMBER_SALE_TIME = '2026-12-20T10:00:00';

/** Logs one sale at `loggedAt`, then starts the app on 22 January 2027. */
async function launchAfterSale(loggedAt, settings?) {
  setNow(loggedAt);
  const services = await seedServices({ sales: [{ soldAt: loggedAt }], settings });
  setNow('2027-01-22T14:32:00');
  return launchApp(services);
}

test.each([
  ['Never', null, '2027-01-22T09:00:00'],
  ['3 days ago', '2027-01-19T19:00:00', '2027-01-22T09:00:00'],
  ['34 days ago', '2026-12-19T19:00:00', '2027-01-22T09:00:00'],
  ['34 days ago · Time to back up', '2026-12-19T19:00:00', DECEMBER_SALE_TIME],
  ['Never · Time to back up', null, DECEMBER_SALE_TIME],
])('shows "%s" in the Settings row', async (expected, lastBackupAt, loggedAt) => {
  await launchAfterSale(loggedAt, { lastBackupAt });

  await openTab('Settings');

  expect(
    screen.getByRole('button', { name: `Back up and restore, ${expected}` }),
  ).toBeOnTheScreen();
});

test('offers no backup before the first sale', async () => {
  await renderApp();

  await openBackupScreen();

  expect(screen.queryByRole('button', { name: 'Back up now' })).toBeNull();
});

describe('with a sale', () => {
  let services;

  beforeEach(async () => {
    services = await launchAfterSale(DECEMBER_SALE_TIME);
    await openBackupScreen();
  });

  test('states since when sales have no backup', () => {
    expect(screen.getByText(/since 20 December 2026 are not in a backup/)).toBeOnTheScreen();
  });

  test('shows the time of a shared backup', async () => {
    await pressBackUp();

    expect(screen.getByText('22 January 2027 at 14:32')).toBeOnTheScreen();
  });

  test('does not count a dismissed share sheet', async () => {
    services.shareService.shareFile.mockResolvedValue('dismissed');

    await pressBackUp();

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  test('reports a full disk', async () => {
    jest.spyOn(services.fileStorage, 'appendText').mockRejectedValue(new Error('ENOSPC'));

    await pressBackUp();

    expect(screen.getByText(/^Could not back up/)).toBeOnTheScreen();
  });

  test('names the size limit when the data exceeds it', async () => {
    jest.spyOn(services.fileStorage, 'getFileSize').mockResolvedValue(1_000_000_001);

    await pressBackUp();

    expect(screen.getByText(/over the 1 GB that a backup can hold/)).toBeOnTheScreen();
  });

  test('shares nothing after Cancel', async () => {
    const waitForDisk = () => new Promise(resolve => setTimeout(resolve, 2000));
    const { appendText } = services.fileStorage;
    services.fileStorage.appendText = (path, text) =>
      waitForDisk().then(() => appendText(path, text));
    await pressBackUp();
    await advanceTime(1000);

    await pressButton('Cancel');
    await advanceTime(10_000);

    expect(services.shareService.shareFile).not.toHaveBeenCalled();
  });
});
