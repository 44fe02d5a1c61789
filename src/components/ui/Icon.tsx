import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
