import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../../support/interactions';
import { addSale } from '../../support/saleForm';
import { pressSettingsRow, renderAppWithPermission, selectFrench } from '../../support/settings';

let services;

beforeEach(async () => {
  services = await renderAppWithPermission({
    sales: [{ categoryName: 'Drinks' }],
    profile: { company: 'Corner Café' },
    settings: { theme: 'light', reminderPermissionRequested: true },
  });
});

async function typeConfirmation(text) {
  await pressSettingsRow('Delete all data');
  await fillField('Type DELETE to confirm', text);
}

async function deleteAllData() {
  await typeConfirmation('DELETE');
  await pressButton('Delete everything');
}

test.each(['', 'DELET'])('is disabled for the confirmation "%s"', async text => {
  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('accepts the word as a keyboard suggestion writes it', async () => {
  await typeConfirmation('Delete ');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
});

test('returns to the first-use Dashboard', async () => {
  await deleteAllData();

  expect(screen.getByRole('heading', { name: 'No sales yet' })).toBeOnTheScreen();
});

test('resets the period that History showed', async () => {
  await openTab('History');
  await pressControl('radio', 'Year');

  await deleteAllData();
  await openTab('History');

  expect(screen.getByRole('radio', { name: 'Year' })).not.toBeChecked();
});

test('requests notification permission after the next sale', async () => {
  await deleteAllData();

  await addSale();

  expect(services.reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);
});

test('reports a failure in the dialog', async () => {
  services.database.faults.isNextWriteFailing = true;

  await deleteAllData();

  expect(screen.getByRole('alert')).toHaveTextContent('Could not delete your data. Try again.');
});

describe('in French on an English device', () => {
  beforeEach(async () => {
    await selectFrench();
    await pressButton('Supprimer toutes les données');
    await fillField('Tapez DELETE pour confirmer', 'DELETE');
    await pressButton('Tout supprimer');
  });

  test('confirms in English', () => {
    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });

  test('leaves one English reminder', () => {
    expect(services.reminderScheduler.scheduledReminders).toMatchObject([
      { title: 'Time to log today’s sales' },
    ]);
  });

  test('resets the preferences that the next launch starts with', async () => {
    expect(await services.preferenceCache.read()).toEqual({ language: 'en', theme: 'dark' });
  });
});
