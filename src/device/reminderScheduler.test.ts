import '../../test/native/modules/androidPlatform';
import { nativeNotifee } from '../../test/native/modules/mockModules';
import { setDeviceTimeZone } from '../../test/native/modules/timeZone';
import { reminderScheduler } from './reminderScheduler';

const REPEAT_FREQUENCY_DAILY = 1;
const ALARM_TYPE_SET_AND_ALLOW_WHILE_IDLE = 1;

/** Returns what Notifee sends to its native module after validation. */
async function scheduleReminder() {
  await reminderScheduler.schedule('Vos ventes du jour', 'Pensez à les noter.', 20, 0);
  const [notification, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-22T12:00:00Z'));
  setDeviceTimeZone('Europe/Paris');
  nativeNotifee.createChannel.mockResolvedValue(null);
  nativeNotifee.createTriggerNotification.mockResolvedValue(null);
});

describe('schedule', () => {
  test.each([
    ['in the afternoon', '2027-01-22T14:32:10+01:00', '2027-01-22T20:00:00+01:00'],
    ['one second early', '2027-01-22T19:59:59+01:00', '2027-01-23T20:00:00+01:00'],
    ['at 20:00', '2027-01-22T20:00:00+01:00', '2027-01-23T20:00:00+01:00'],
    ['after 20:00', '2027-01-22T21:15:00+01:00', '2027-01-23T20:00:00+01:00'],
    ['before daylight saving ends', '2026-10-24T21:15:00+02:00', '2026-10-25T20:00:00+01:00'],
  ])('called %s starts at the next 20:00', async (_description, now, expected) => {
    jest.setSystemTime(new Date(now));

    const { trigger } = await scheduleReminder();

    expect(new Date(trigger.timestamp)).toEqual(new Date(expected));
  });

  test('uses the time zone that the device has moved to', async () => {
    await scheduleReminder();
    setDeviceTimeZone('America/Montreal');

    const { trigger } = await scheduleReminder();

    expect(new Date(trigger.timestamp)).toEqual(new Date('2027-01-22T20:00:00-05:00'));
  });

  test('repeats daily with an alarm that needs no permission', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toMatchObject({
      repeatFrequency: REPEAT_FREQUENCY_DAILY,
      alarmManager: { type: ALARM_TYPE_SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('builds a notification that opens the app', async () => {
    const { notification } = await scheduleReminder();

    expect(notification).toMatchObject({
      title: 'Vos ventes du jour',
      body: 'Pensez à les noter.',
      android: { smallIcon: 'ic_notification', pressAction: { launchActivity: 'default' } },
    });
  });

  test('creates an audible channel for the notification', async () => {
    const { notification } = await scheduleReminder();

    expect(nativeNotifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId, sound: 'default' }),
    );
  });

  test('returns a fixed id, so that a reminder replaces the previous one', async () => {
    expect(await reminderScheduler.schedule('Title', 'Body', 20, 0)).toBe('daily-reminder');
  });
});

test('cancel removes the notification with the given id', async () => {
  await reminderScheduler.cancel('daily-reminder');

  expect(nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['daily-reminder']);
});

describe('permission', () => {
  test.each([
    ['not determined', -1, 'denied'],
    ['denied', 0, 'denied'],
    ['authorized', 1, 'granted'],
    ['provisional', 2, 'granted'],
  ])('maps the status "%s" (%i) to "%s"', async (_name, authorizationStatus, expected) => {
    nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await reminderScheduler.permissionStatus()).toBe(expected);
  });

  test('is denied when only the channel is blocked', async () => {
    nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
    nativeNotifee.isChannelBlocked.mockResolvedValue(true);

    expect(await reminderScheduler.permissionStatus()).toBe('denied');
  });

  test('is granted when the owner accepts the request', async () => {
    nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus: 1 });

    expect(await reminderScheduler.requestPermission()).toBe('granted');
  });
});
