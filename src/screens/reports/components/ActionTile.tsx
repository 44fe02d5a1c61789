import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ButtonProps } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { radius, spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';

type ActionTileProps = Required<Omit<ButtonProps, 'variant'>>;

/** A button with its icon above its label, so that three fit side by side on a small phone. */
export function ActionTile({ icon, label, isBusy, isDisabled, onPress }: ActionTileProps) {
  const { colors } = useTheme();

  return (
    <Container
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon name={icon} />}
      <Text size="caption" weight="medium" align="center">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(ScalePressable)`
  flex: 1;
  align-items: center;
  gap: ${spacing.xxs}px;
  padding: ${spacing.sm}px 0;
  border-radius: ${radius.control}px;
  background-color: ${selectColor('surface')};
`;
