import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { PermissionStatus } from '../services/appServices';
import { logError } from '../services/logError';
import { getReminderStatus, type ReminderStatus } from '../services/reminder/reminderStatus';
import { createReminderSynchronizer } from '../services/reminder/reminderSynchronizer';
import { useServices, useSettings } from './contexts';
import { useUpdateSettingsMutation } from './settingsApi';
import { useOnForeground } from './useOnForeground';
import { useOnNextSavedSale } from './useOnNextSavedSale';

interface Reminder {
  status: ReminderStatus;
  /** Enabling also requests notification permission. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

const ReminderContext = createContext<Reminder | null>(null);

/** Keeps the daily reminder scheduled, and requests its permission after the first saved sale. */
export function ReminderProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const settings = useSettings();
  const { language, reminderEnabled, reminderPermissionRequested } = settings;
  const [updateSettings] = useUpdateSettingsMutation();
  const [synchronizeReminder] = useState(() => createReminderSynchronizer(services));
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  const rescheduleReminder = useCallback(() => {
    synchronizeReminder().then(setPermission, logError);
  }, [synchronizeReminder]);

  const requestPermission = useCallback(async () => {
    setPermission(await services.reminderScheduler.requestPermission());
    await updateSettings({ reminderPermissionRequested: true }).unwrap();
    await synchronizeReminder();
  }, [services, synchronizeReminder, updateSettings]);

  async function setEnabled(isEnabled: boolean) {
    await updateSettings({ reminderEnabled: isEnabled }).unwrap();
    if (isEnabled) {
      await requestPermission();
    }
  }

  useEffect(rescheduleReminder, [rescheduleReminder, language, reminderEnabled]);
  // In the background, the permission, the time zone or daylight saving time can change.
  useOnForeground(rescheduleReminder);
  useOnNextSavedSale(
    useCallback(() => requestPermission().catch(logError), [requestPermission]),
    reminderEnabled && !reminderPermissionRequested,
  );

  const status = getReminderStatus(settings, permission);
  return <ReminderContext value={{ status, setEnabled }}>{children}</ReminderContext>;
}

export function useReminder(): Reminder {
  const reminder = useContext(ReminderContext);
  if (reminder === null) {
    throw new Error('useReminder must be called below a ReminderProvider');
  }
  return reminder;
}
