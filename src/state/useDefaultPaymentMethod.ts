import { useState } from 'react';
import type { PaymentMethod } from '../domain/paymentMethod';
import { useSettings } from './contexts';
import { useGetSettingsQuery, useUpdateSettingsMutation } from './settingsApi';

/** The payment method of the next sales. A choice applies at once, before it is stored. */
export function useDefaultPaymentMethod() {
  const settings = useSettings();
  const { refetch: refetchSettings } = useGetSettingsQuery();
  const [updateSettings] = useUpdateSettingsMutation();
  const [pendingChange, setPendingChange] = useState<{
    defaultPaymentMethod: PaymentMethod | null;
  }>();

  /** Resolves with whether the choice was stored. */
  async function changePaymentMethod(defaultPaymentMethod: PaymentMethod | null) {
    const change = { defaultPaymentMethod };
    setPendingChange(change);
    const { error } = await updateSettings(change);
    await refetchSettings();
    setPendingChange(latestChange => (latestChange === change ? undefined : latestChange));
    return error === undefined;
  }

  return { paymentMethod: (pendingChange ?? settings).defaultPaymentMethod, changePaymentMethod };
}
