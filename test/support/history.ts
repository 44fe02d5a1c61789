import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openTab, pressControl, waitUntilIdle } from './interactions';
import { renderApp } from './renderApp';

export async function renderHistory(storedData?) {
  const services = await renderApp(storedData);
  await openTab('History');
  return services;
}

export function selectPeriodUnit(name: string) {
  return pressControl('radio', name);
}

export function getSaleList() {
  return screen.getByTestId('sale-list');
}

function listLabels(role: string, name: RegExp): string[] {
  return within(getSaleList())
    .queryAllByRole(role, { name })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).replace(/\s/g, ' '));
}

export function listRowLabels() {
  return listLabels('button', /×/);
}

export function listProductNames() {
  return listRowLabels().map(label => label.split(',')[0]);
}

export function listDayHeadings() {
  return listLabels('heading', /€/);
}

export function listPaymentChips() {
  return listLabels('checkbox', /€/);
}

export function getSaleRow(productName: string) {
  return within(getSaleList()).getByRole('button', { name: new RegExp(`^${productName},`) });
}

export async function swipeRow(productName: string, translationX = -200) {
  const gesture = getByGestureTestId(getSaleRow(productName).props.accessibilityLabel);
  await act(async () => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX }]));
  await waitUntilIdle();
}
