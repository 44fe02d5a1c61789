import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { hasStagingTables } from '../../../src/services/database/stagingRepository';
import { createBackupText } from '../../support/backup';
import { chooseFile, openBackupScreen } from '../../support/backupScreen';
import { listStoredSales } from '../../support/database';
import { advanceTime, openTab, pressButton, waitUntilIdle } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { seedServices } from '../../support/seedServices';
import { CAFE_DATA, readStoredData } from '../../support/storedData';

let backupText;
let services;

beforeEach(async () => {
  backupText = await createBackupText(await seedServices(CAFE_DATA));
});

describe('on a phone with sales', () => {
  beforeEach(async () => {
    services = await renderApp({ sales: [{}, {}, {}] });
    await openTab('History');
    await openBackupScreen();
  });

  test.each([
    ['This file is empty', () => ''],
    ['This backup is incomplete', text => text.slice(0, -60)],
    ['This is not a Tillday backup', () => '%PDF-1.4\n'],
    ['This backup needs a newer Tillday', text => text.replace('"version":1', '"version":2')],
    ['This backup is damaged', text => text.replace(',380,', ',0,')],
  ])('reports "%s"', async (expected, alterText) => {
    await chooseFile(services, alterText(backupText));

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('announces a refusal to the screen reader', async () => {
    await chooseFile(services, '');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'This file is empty',
    );
  });

  test('keeps the sales after a refused file', async () => {
    await chooseFile(services, backupText.slice(0, -60));

    const sales = await listStoredSales(services.database);
    expect(sales.map(sale => sale.productName)).toEqual(['Espresso', 'Espresso', 'Espresso']);
  });

  test('reports a failure of the file picker', async () => {
    services.filePicker.pickFile.mockRejectedValue(new Error('NULL_PRESENTER'));

    await pressButton('Choose a file');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not open this file');
  });

  test('reports nothing when the file picker is cancelled', async () => {
    await pressButton('Choose a file');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  describe('while a slow file is read', () => {
    beforeEach(async () => {
      const { readBytes } = services.fileStorage;
      services.fileStorage.readBytes = async (...args) => {
        await new Promise(resolve => setTimeout(resolve, 2000));
        return readBytes(...args);
      };
      await chooseFile(services, backupText);
    });

    test('shows the progress', async () => {
      await advanceTime(1000);

      expect(screen.getByRole('progressbar', { name: 'Checking the backup' })).toBeOnTheScreen();
    });

    test('stages nothing after Back', async () => {
      await pressButton('Back');
      await advanceTime(10_000);

      expect(await hasStagingTables(services.database)).toBe(false);
    });
  });

  describe('after choosing a valid file', () => {
    beforeEach(() => chooseFile(services, backupText));

    test.each([
      [/In the backup/, /CHF 48\.10.*3 sales.*31 Dec 2026.*22 Jan 2027/],
      [/On this phone/, /7\.50 €.*3 sales.*22 Jan 2027.*22 Jan 2027/],
    ])('summarizes the sales %s', (name, expected) => {
      expect(screen.getByRole('summary', { name })).toHaveTextContent(expected);
    });

    test('states how many sales would be lost', () => {
      expect(screen.getByText(/^3 sales on this phone .* will be lost/)).toBeOnTheScreen();
    });

    test('discards the staged sales on Back', async () => {
      await pressButton('Back');

      expect(await hasStagingTables(services.database)).toBe(false);
    });

    test.each(['Replace my data', 'Back'])(
      'restores the logo when "%s" follows the confirmation at once',
      async name => {
        const nextButton = screen.getByRole('button', { name });

        fireEvent.press(screen.getByRole('button', { name: 'Replace my data' }));
        fireEvent.press(nextButton);
        await waitUntilIdle();

        const { logoBytes } = await readStoredData(services);
        expect(logoBytes.toString('base64')).toBe(CAFE_DATA.logoBase64);
      },
    );

    test('shows the restored sales in a History that was already open', async () => {
      await pressButton('Replace my data');

      await openTab('Historique');

      expect(screen.getByText('Thé glacé 🍋')).toBeOnTheScreen();
    });
  });
});

describe('on a new phone', () => {
  async function restoreFromDashboard(text) {
    services = await renderApp();
    await pressButton('Restore a backup');
    await chooseFile(services, text);
    await pressButton('Restore');
  }

  test('opens the Dashboard on the restored sales', async () => {
    await restoreFromDashboard(backupText);

    expect(screen.getByRole('button', { name: /janvier.*CHF 8,10/ })).toBeOnTheScreen();
  });

  test('confirms in the restored language', async () => {
    await restoreFromDashboard(backupText);

    expect(screen.getByText('Sauvegarde restaurée')).toBeOnTheScreen();
  });

  test('applies the restored theme', async () => {
    await restoreFromDashboard(backupText);

    expect(services.nativeAppearance.setTheme).toHaveBeenLastCalledWith('light');
  });

  test('requests no permission for a reminder that was off', async () => {
    await restoreFromDashboard(backupText);

    expect(services.reminderScheduler.requestPermission).not.toHaveBeenCalled();
  });

  test('schedules a reminder that was on, in the restored language', async () => {
    const settings = { language: 'fr', reminderEnabled: true, reminderPermissionRequested: true };

    await restoreFromDashboard(await createBackupText(await seedServices({ settings })));

    expect(services.reminderScheduler.scheduledReminders).toMatchObject([
      { title: expect.stringContaining('ventes'), hour: 20 },
    ]);
  });
});
