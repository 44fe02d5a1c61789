import { openTab, pressButton, pressControl } from './interactions';
import { launchApp } from './renderApp';
import { seedServices } from './seedServices';

/** Like `renderApp`, on a device that already allows notifications. */
export async function renderAppWithPermission(storedData?) {
  const services = await seedServices(storedData);
  services.reminderScheduler.permission = 'granted';
  return launchApp(services);
}

export async function pressSettingsRow(name: string | RegExp) {
  await openTab('Settings');
  await pressButton(name);
}

export async function selectCurrency(symbol: string, position = 'After') {
  await pressSettingsRow(/^Currency,/);
  await pressControl('radio', symbol);
  await pressControl('radio', position);
  await pressButton('Save');
}

export async function selectFrench() {
  await pressSettingsRow(/^Language,/);
  await pressControl('radio', 'Français');
}
