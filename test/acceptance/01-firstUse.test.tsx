import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/renderApp';

describe('Acceptance check 1: first use', () => {
  beforeEach(() => launchApp(createFakeServices()));

  test('shows the empty state', () => {
    expect(screen.getByRole('heading', { name: 'No sales yet' })).toBeOnTheScreen();
  });

  test('shows a dash as the best seller', () => {
    expect(screen.getByRole('button', { name: 'Best seller, —' })).toBeOnTheScreen();
  });

  test('uses the dark theme', () => {
    expect(screen.getByText('No sales yet')).toHaveStyle({ color: '#FFFFFF' });
  });

  test('opens the sale form from the empty state', async () => {
    await pressButton('Add your first sale');

    expect(screen.getByRole('heading', { name: 'Add sale' })).toBeOnTheScreen();
  });
});
