import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/toast/showToast';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { logError } from '../../../services/logError';
import { REMINDER_HOUR } from '../../../services/reminder/reminderSynchronizer';
import { useFormatter } from '../../../state/contexts';
import { useReminder } from '../../../state/ReminderProvider';
import { SettingsRow } from '../components/SettingsRow';
import { RefusalNotice } from './RefusalNotice';
import { SwitchIndicator } from './SwitchIndicator';

export function ReminderRow() {
  const { t } = useTranslation();
  const { status, setEnabled } = useReminder();
  const title = t('settings.reminder.title');
  const timeText = useFormatter().formatTime(`${REMINDER_HOUR}:00`);
  const isOn = status === 'on';

  async function toggleReminder() {
    try {
      await setEnabled(!isOn);
    } catch (error) {
      logError(error);
      showErrorToast(t('settings.reminder.changeFailed'));
    }
  }

  return (
    <>
      <ScalePressable
        role="switch"
        aria-label={`${title}, ${timeText}`}
        aria-checked={isOn}
        onPress={toggleReminder}
      >
        <SettingsRow
          icon="notifications"
          iconColor="amber"
          title={title}
          value={timeText}
          trailing={<SwitchIndicator isOn={isOn} />}
        />
      </ScalePressable>
      {status === 'refused' && <RefusalNotice />}
    </>
  );
}
