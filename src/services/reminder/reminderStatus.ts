import type { Settings } from '../../domain/settings';
import type { PermissionStatus } from '../appServices';

/** "refused" means that the reminder is enabled, but the owner has denied notifications. */
export type ReminderStatus = 'on' | 'off' | 'refused';

/** `permission` is `null` until it has been read. */
export function getReminderStatus(
  settings: Pick<Settings, 'reminderEnabled' | 'reminderPermissionRequested'>,
  permission: PermissionStatus | null,
): ReminderStatus {
  if (!settings.reminderEnabled || permission === null) {
    return 'off';
  }
  if (permission === 'granted') {
    return 'on';
  }
  return settings.reminderPermissionRequested ? 'refused' : 'off';
}
