import type {
  PermissionStatus,
  ReminderScheduler,
  SystemSettings,
} from '../../src/services/appServices';

const PERMISSION_KEY = 'notificationPermission';
const REMINDER_ID = 'scheduledReminder';

export function setNotificationPermission(status: PermissionStatus): void {
  localStorage.setItem(PERMISSION_KEY, status);
}

async function getNotificationPermission(): Promise<PermissionStatus> {
  return localStorage.getItem(PERMISSION_KEY) === 'granted' ? 'granted' : 'denied';
}

/** Records the reminder in localStorage and never fires it. The first request is granted. */
export const reminderScheduler: ReminderScheduler = {
  permissionStatus: getNotificationPermission,
  requestPermission() {
    if (localStorage.getItem(PERMISSION_KEY) === null) {
      setNotificationPermission('granted');
    }
    return getNotificationPermission();
  },
  async schedule(title, body, hour, minute) {
    localStorage.setItem(REMINDER_ID, JSON.stringify({ title, body, hour, minute }));
    return REMINDER_ID;
  },
  cancel: async id => localStorage.removeItem(id),
};

/** Acts as an owner who allows notifications in the system settings, then returns to the app. */
export const systemSettings: SystemSettings = {
  async open() {
    setNotificationPermission('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
