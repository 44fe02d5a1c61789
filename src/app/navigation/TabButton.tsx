import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { toTint } from '../../theme/colors';
import { durationsMs, radius, spacing } from '../../theme/metrics';
import type { TabRoutes } from '../../types/navigation';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'grid-outline',
  History: 'list-outline',
  Reports: 'analytics-outline',
  Settings: 'settings-outline',
};

interface TabButtonProps {
  tabName: keyof TabRoutes;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({ tabName, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tabName}`);
  const color = isSelected ? 'accentText' : 'textSecondary';
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: durationsMs.normal }),
  }));

  // As in the system's tab bars, the label keeps its size and iOS enlarges it on a long press.
  return (
    <Container
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
    >
      <IconArea>
        <Highlight style={[StyleSheet.absoluteFill, highlightStyle]} />
        <Icon name={TAB_ICONS[tabName]} size={22} color={color} />
      </IconArea>
      <Text size="micro" weight="medium" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(ScalePressable)`
  flex: 1;
  align-items: center;
  gap: ${spacing.xxs}px;
  padding-top: ${spacing.sm}px;
`;

const IconArea = styled.View`
  width: 48px;
  height: 30px;
  align-items: center;
  justify-content: center;
`;

const Highlight = styled(Animated.View)`
  border-radius: ${radius.round}px;
  background-color: ${({ theme }) => toTint(theme.colors.accent)};
`;
