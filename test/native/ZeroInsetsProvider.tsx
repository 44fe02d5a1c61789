import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function ZeroInsetsProvider({ children }) {
  return <SafeAreaInsetsContext value={ZERO_INSETS}>{children}</SafeAreaInsetsContext>;
}
