import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { parseLocalDate, toLocalDateTime } from '../domain/localDate';
import type { PermissionStatus, ReminderScheduler } from '../services/appServices';
import { lightColors } from '../theme/colors';
import { toDeviceDateTime, toEpochMs } from './deviceTime';

/** Scheduling with an id that is in use replaces that notification. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';
/** Notifee throws for a timestamp that has passed by the time it validates the trigger. */
const MIN_DELAY_MS = 5000;

function getNextOccurrenceMs(hour: number, minute: number): number {
  const earliest = parseLocalDate(toDeviceDateTime(Date.now() + MIN_DELAY_MS));
  const sameDay = earliest.hour(hour).minute(minute).second(0);
  return toEpochMs(toLocalDateTime(sameDay.isAfter(earliest) ? sameDay : sameDay.add(1, 'day')));
}

async function toPermissionStatus(settings: NotificationSettings): Promise<PermissionStatus> {
  const isAuthorized = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  // On Android the owner can block the channel while the app stays authorized.
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)) ? 'granted' : 'denied';
}

export const reminderScheduler: ReminderScheduler = {
  requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
  permissionStatus: async () => toPermissionStatus(await notifee.getNotificationSettings()),
  cancel: id => notifee.cancelNotification(id),

  async schedule(title, body, hour, minute) {
    // Creating an existing channel renames it, so its name follows the app's language.
    await notifee.createChannel({ id: CHANNEL_ID, name: title, sound: 'default' });
    return notifee.createTriggerNotification(
      {
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: lightColors.accent,
          // Without a press action, a tap does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextOccurrenceMs(hour, minute),
        repeatFrequency: RepeatFrequency.DAILY,
        // An exact alarm needs a permission, and is silently dropped without it.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
};

/** Android starts the bundle without UI to report a delivery, and Notifee expects a handler. */
export function registerReminderBackgroundHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
