import { screen } from '@testing-library/react-native';
import { createExportPath } from '../../../src/services/files/exportFiles';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressButton } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';
import { seedServices } from '../../support/seedServices';

function createServicesThatFailToOpenOnce() {
  const services = createFakeServices();
  jest.spyOn(services.database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  return services;
}

test('starts in the language of the device', async () => {
  const services = createFakeServices();
  services.deviceLocale.getLanguage.mockReturnValue('fr');

  await launchApp(services);

  expect(screen.getByRole('tab', { name: 'Accueil' })).toBeOnTheScreen();
});

test('caches the display settings for the next launch', async () => {
  const { preferenceCache } = await renderApp({ settings: { language: 'fr', theme: 'light' } });

  expect(await preferenceCache.read()).toEqual({ language: 'fr', theme: 'light' });
});

test('never applies the dark theme while starting a light app', async () => {
  const services = await seedServices({ settings: { theme: 'light' } });
  await services.preferenceCache.write({ language: 'en', theme: 'light' });

  await launchApp(services);

  expect(services.nativeAppearance.setTheme.mock.calls).toEqual([['light']]);
});

test('shows a failure to open the database in the cached language', async () => {
  const services = createServicesThatFailToOpenOnce();
  await services.preferenceCache.write({ language: 'fr', theme: 'dark' });

  await launchApp(services);

  expect(screen.getByRole('heading', { name: 'Impossible d’ouvrir vos ventes' })).toBeOnTheScreen();
});

test('opens the database on Retry', async () => {
  await launchApp(createServicesThatFailToOpenOnce());

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'No sales yet' })).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer version', async () => {
  const services = await seedServices();
  await services.database.execute({ sql: 'PRAGMA user_version = 99' });

  await launchApp(services);

  expect(screen.getByText(/saved by a newer version of Tillday/)).toBeOnTheScreen();
});

test('starts when the purge at launch fails', async () => {
  const services = await seedServices({ sales: [{ productName: 'Tea' }] });
  services.database.faults.isNextWriteFailing = true;

  await launchApp(services);

  expect(screen.getByRole('button', { name: 'Best seller, Tea' })).toBeOnTheScreen();
});

test('deletes the files that an earlier launch exported', async () => {
  const services = await seedServices();
  const exportPath = await createExportPath(services.fileStorage, 'Sales.csv');
  await services.fileStorage.appendText(exportPath, 'Date');

  await launchApp(services);

  expect(await services.fileStorage.getFileSize(exportPath)).toBeNull();
});

test('shows an error screen after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingClock = {
    getNow() {
      throw new Error('simulated rendering failure');
    },
  };

  await launchApp({ ...createFakeServices(), clock: failingClock });
  consoleError.mockRestore();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});
