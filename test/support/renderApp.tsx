import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/app/App';
import { waitUntilIdle } from './interactions';
import { seedServices } from './seedServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Starts the app on the given services: for a fresh install, a relaunch or a failing start. */
export async function launchApp(services) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await waitUntilIdle();
  return services;
}

/** Starts the app with the stored data that `seedServices` takes, and returns its services. */
export async function renderApp(storedData?) {
  return launchApp(await seedServices(storedData));
}
