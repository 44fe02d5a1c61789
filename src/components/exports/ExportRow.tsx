import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

interface ExportRowProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron with a spinner. */
  isBusy: boolean;
  onPress(): void;
}

export function ExportRow({ icon, iconColor, isBusy, ...rowProps }: ExportRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle icon={icon} color={iconColor} />}
      trailing={isBusy ? <ActivityIndicator color={colors.textSecondary} /> : undefined}
    />
  );
}
