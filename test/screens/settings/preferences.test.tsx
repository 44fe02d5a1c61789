import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { openTab, pressControl } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';
import { pressSettingsRow, selectFrench } from '../../support/settings';

let services;

beforeEach(async () => {
  services = await renderApp();
});

async function selectLightTheme() {
  await pressSettingsRow('Appearance, Dark');
  await pressControl('radio', 'Light');
}

test('applies a language at once', async () => {
  await selectFrench();

  expect(screen.getByRole('button', { name: 'Devise, 12,50 €' })).toBeOnTheScreen();
});

test('keeps the language after a relaunch', async () => {
  await selectFrench();
  screen.unmount();

  await launchApp(services);

  expect(screen.getByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
});

test('reports a language that could not be saved', async () => {
  services.database.faults.isNextWriteFailing = true;

  await selectFrench();

  expect(screen.getByRole('alert')).toHaveTextContent('Could not save. Try again.');
});

test('applies a theme at once', async () => {
  await selectLightTheme();

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#111827' });
});

test('applies a theme to the system UI', async () => {
  await selectLightTheme();

  expect(services.nativeAppearance.setTheme).toHaveBeenLastCalledWith('light');
});

test('shows the version from package.json', async () => {
  await openTab('Settings');

  expect(screen.getByText(`Tillday ${version}`)).toBeOnTheScreen();
});
