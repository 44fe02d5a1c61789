import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openTab, pressButton, pressControl, returnToForeground } from '../../support/interactions';
import { launchApp, renderApp } from '../../support/renderApp';
import { addSale } from '../../support/saleForm';
import { renderAppWithPermission } from '../../support/settings';

const SWITCH_NAME = 'Daily reminder, 20:00';
const REFUSAL_MESSAGE = 'Notifications disabled in system settings';

async function toggleReminder() {
  await openTab('Settings');
  await pressControl('switch', SWITCH_NAME);
}

async function countChangedRows(database) {
  const [{ rowCount }] = await database.execute({ sql: 'SELECT total_changes() AS rowCount' });
  return rowCount;
}

describe('before permission has been requested', () => {
  let database;
  let reminderScheduler;

  beforeEach(async () => {
    ({ database, reminderScheduler } = await renderApp());
  });

  test('requests nothing at launch', () => {
    expect(reminderScheduler.requestPermission).not.toHaveBeenCalled();
  });

  test('shows no refusal message', async () => {
    await openTab('Settings');

    expect(screen.queryByText(REFUSAL_MESSAGE)).toBeNull();
  });

  test('schedules the reminder after the first saved sale', async () => {
    await addSale();

    expect(reminderScheduler.scheduledReminders).toHaveLength(1);
  });

  test('requests nothing after a failed save', async () => {
    database.faults.isNextWriteFailing = true;

    await addSale();

    expect(reminderScheduler.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['refused', Promise.resolve('denied')],
    ['unanswered', new Promise(() => {})],
  ])('does not repeat a request that is %s at the next sale', async (_state, answerPromise) => {
    reminderScheduler.requestPermission.mockReturnValue(answerPromise);
    await addSale();

    await addSale();

    expect(reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('shows the first sale while the request is unanswered', async () => {
    reminderScheduler.requestPermission.mockReturnValue(new Promise(() => {}));

    await addSale();

    expect(screen.getByRole('button', { name: 'Today’s sales, 1' })).toBeOnTheScreen();
  });

  test('turns on when the request from the toggle is granted', async () => {
    await toggleReminder();

    expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
  });

  test('shows the refusal message when the request from the toggle is refused', async () => {
    reminderScheduler.promptAnswer = 'denied';

    await toggleReminder();

    expect(screen.getByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
  });

  test('announces a refusal to screen readers', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    reminderScheduler.promptAnswer = 'denied';

    await toggleReminder();

    expect(announceSpy).toHaveBeenCalledWith(REFUSAL_MESSAGE);
  });

  test('reports a failure to schedule from the toggle', async () => {
    jest.spyOn(reminderScheduler, 'schedule').mockRejectedValue(new Error('simulated failure'));

    await toggleReminder();

    expect(screen.getByText('Could not change the reminder. Try again.')).toBeOnTheScreen();
  });
});

describe('after a refusal', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ settings: { reminderPermissionRequested: true } });
    await openTab('Settings');
  });

  test('shows the toggle as off', () => {
    expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();
  });

  test('opens the system settings', async () => {
    await pressButton('Open system settings');

    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  describe('when the owner returns with permission', () => {
    beforeEach(async () => {
      services.reminderScheduler.permission = 'granted';
      await returnToForeground();
    });

    test('removes the message', () => {
      expect(screen.queryByText(REFUSAL_MESSAGE)).toBeNull();
    });

    test('schedules the reminder', () => {
      expect(services.reminderScheduler.scheduledReminders).toHaveLength(1);
    });
  });
});

test('requests nothing after a sale when the reminder is off', async () => {
  const { reminderScheduler } = await renderApp({ settings: { reminderEnabled: false } });

  await addSale();

  expect(reminderScheduler.requestPermission).not.toHaveBeenCalled();
});

test.each([
  ['off', true, 0],
  ['on', false, 1],
])('follows the toggle when it is turned %s', async (_state, reminderEnabled, expectedCount) => {
  const { reminderScheduler } = await renderAppWithPermission({ settings: { reminderEnabled } });

  await toggleReminder();

  expect(reminderScheduler.scheduledReminders).toHaveLength(expectedCount);
});

test('writes nothing in a launch in which nothing changed', async () => {
  const services = await renderAppWithPermission();
  screen.unmount();
  const rowCountBefore = await countChangedRows(services.database);

  await launchApp(services);

  expect((await countChangedRows(services.database)) - rowCountBefore).toBe(0);
});
