import { screen } from '@testing-library/react-native';
import { posix } from 'node:path';
import { insertIdenticalSales } from '../../support/bulkSales';
import { openTab, pressControl } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';
import { seedServices } from '../../support/seedServices';

export async function openReports(storedData?) {
  const services = await renderApp(storedData);
  await openTab('Reports');
  return services;
}

export async function openReportsWithSaleCount(saleCount: number) {
  const services = await seedServices();
  await insertIdenticalSales(services.database, saleCount);
  await launchApp(services);
  await openTab('Reports');
  return services;
}

export async function selectMoreRange(name: string) {
  await pressControl('radio', 'More…');
  await pressControl('radio', name);
}

export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export function listSharedFileNames({ shareService }): string[] {
  return shareService.shareFile.mock.calls.map(([file]) => posix.basename(file.path));
}

/** Makes each call of an asynchronous method start `durationMs` later. */
export function delayMethod(service, methodName: string, durationMs: number) {
  const method = service[methodName];
  service[methodName] = async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve, durationMs));
    return method(...parameters);
  };
}
