import { getReminderStatus } from './reminderStatus';

test.each([
  [true, true, 'granted', 'on'],
  [true, false, 'granted', 'on'],
  [true, true, 'denied', 'refused'],
  [true, false, 'denied', 'off'],
  [true, true, null, 'off'],
  [false, true, 'granted', 'off'],
  [false, true, 'denied', 'off'],
])(
  'maps enabled %p, requested %p, permission %p to %p',
  (reminderEnabled, reminderPermissionRequested, permission, expected) => {
    const settings = { reminderEnabled, reminderPermissionRequested };

    expect(getReminderStatus(settings, permission)).toBe(expected);
  },
);
