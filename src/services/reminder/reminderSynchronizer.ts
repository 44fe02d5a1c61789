import type { Language } from '../../domain/settings';
import { i18nInstances } from '../../i18n/instances';
import type { AppServices, PermissionStatus, ReminderScheduler } from '../appServices';
import { getSettings, updateSettings } from '../database/settingsRepository';
import { createSerialQueue } from '../serialQueue';

export const REMINDER_HOUR = 20;

type ReminderServices = Pick<AppServices, 'database' | 'reminderScheduler'>;

function scheduleReminder(scheduler: ReminderScheduler, language: Language): Promise<string> {
  const { t } = i18nInstances[language];
  const title = t('settings.reminder.notificationTitle');
  const body = t('settings.reminder.notificationBody');
  return scheduler.schedule(title, body, REMINDER_HOUR, 0);
}

async function replaceReminder({
  database,
  reminderScheduler,
}: ReminderServices): Promise<PermissionStatus> {
  const { language, reminderEnabled, reminderNotificationId } = await getSettings(database);
  const permission = await reminderScheduler.permissionStatus();

  if (reminderNotificationId !== null) {
    await reminderScheduler.cancel(reminderNotificationId);
  }
  const isActive = reminderEnabled && permission === 'granted';
  const scheduledId = isActive ? await scheduleReminder(reminderScheduler, language) : null;

  if (scheduledId !== reminderNotificationId) {
    await updateSettings(database, { reminderNotificationId: scheduledId });
  }
  return permission;
}

/**
 * Returns a function that makes the scheduled reminder match the stored settings, and resolves with
 * the notification permission. Overlapping calls run in sequence, so at most one reminder exists.
 */
export function createReminderSynchronizer(services: ReminderServices) {
  const enqueueOperation = createSerialQueue();
  return () => enqueueOperation(() => replaceReminder(services));
}
