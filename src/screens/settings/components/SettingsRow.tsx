import type { ComponentProps } from 'react';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import type { ColorName } from '../../../theme/colors';

interface SettingsRowProps extends Omit<ComponentProps<typeof ListRow>, 'leading'> {
  icon: IconName;
  iconColor: ColorName;
}

export function SettingsRow({ icon, iconColor, ...rowProps }: SettingsRowProps) {
  return <ListRow {...rowProps} leading={<IconCircle icon={icon} color={iconColor} />} />;
}
