import { ActivityIndicator, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ButtonProps } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';

const MIN_ROW_WINDOW_WIDTH = 375;

type ActionTileProps = Required<Omit<ButtonProps, 'variant'>>;

/** One of three buttons side by side. In a narrow window, its icon is above its label. */
export function ActionTile({ icon, label, isBusy, isDisabled, onPress }: ActionTileProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();

  return (
    <Container
      $isStacked={width < MIN_ROW_WINDOW_WIDTH * Math.max(fontScale, 1)}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon name={icon} size={18} />}
      <Text size="caption" weight="medium" align="center">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(ScalePressable)<{ $isStacked: boolean }>`
  flex: 1 1 auto;
  min-height: ${sizes.touchTarget}px;
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px 0;
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surface')};
`;
