const FAKE_REMINDER_ID = 'fake-reminder';

export function createFakeReminderScheduler() {
  const scheduler = {
    scheduledReminders: [],
    /** The current status. As on Android, it is "denied" before the first request. */
    permission: 'denied',
    /** The owner's answer to the system prompt. */
    promptAnswer: 'granted',

    requestPermission: jest.fn(async () => {
      if (scheduler.permission !== 'granted') {
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.permission;
    }),
    permissionStatus: async () => scheduler.permission,
    async schedule(title, body, hour, minute) {
      scheduler.scheduledReminders.push({ id: FAKE_REMINDER_ID, title, body, hour, minute });
      return FAKE_REMINDER_ID;
    },
    async cancel(id) {
      scheduler.scheduledReminders = scheduler.scheduledReminders.filter(entry => entry.id !== id);
    },
  };
  return scheduler;
}
