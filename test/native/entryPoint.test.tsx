import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import './modules/fileSystemModule';
import { nativeLocalize, nativeNotifee } from './modules/mockModules';
import { installSqliteModule } from './modules/sqliteModule';
import { ZeroInsetsProvider } from './ZeroInsetsProvider';

const STARTUP_TIMEOUT_MS = 60_000;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

function loadRegisteredComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

const Root = loadRegisteredComponent();

test('index.js starts the app on the adapters of a French phone', async () => {
  await installSqliteModule();
  nativeLocalize.getLocales.mockReturnValue([{ languageTag: 'fr-FR', languageCode: 'fr' }]);
  nativeLocalize.getCurrencies.mockReturnValue(['EUR']);
  nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });

  render(
    <ZeroInsetsProvider>
      <Root />
    </ZeroInsetsProvider>,
  );

  expect(
    await screen.findByText('Pas encore de vente', {}, { timeout: STARTUP_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});
