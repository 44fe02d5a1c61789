import { seedServices } from '../../../test/support/seedServices';
import { updateSettings } from '../database/settingsRepository';
import { createReminderSynchronizer } from './reminderSynchronizer';

let database;
let reminderScheduler;
let synchronizeReminder;

beforeEach(async () => {
  ({ database, reminderScheduler } = await seedServices());
  reminderScheduler.permission = 'granted';
  synchronizeReminder = createReminderSynchronizer({ database, reminderScheduler });
});

test('schedules one reminder when calls overlap', async () => {
  await Promise.all([synchronizeReminder(), synchronizeReminder(), synchronizeReminder()]);

  expect(reminderScheduler.scheduledReminders).toHaveLength(1);
});

test('leaves no reminder when it is disabled during a call', async () => {
  const firstCall = synchronizeReminder();
  await updateSettings(database, { reminderEnabled: false });

  await Promise.all([firstCall, synchronizeReminder()]);

  expect(reminderScheduler.scheduledReminders).toEqual([]);
});

test('schedules again although no setting changed, so that 20:00 follows the time zone', async () => {
  await synchronizeReminder();
  const scheduleSpy = jest.spyOn(reminderScheduler, 'schedule');

  await synchronizeReminder();

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('cancels the reminder when permission is revoked', async () => {
  await synchronizeReminder();
  reminderScheduler.permission = 'denied';

  await synchronizeReminder();

  expect(reminderScheduler.scheduledReminders).toEqual([]);
});

test('schedules the reminder after a failed call', async () => {
  jest.spyOn(reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('simulated failure'));

  await Promise.allSettled([synchronizeReminder(), synchronizeReminder()]);

  expect(reminderScheduler.scheduledReminders).toHaveLength(1);
});
