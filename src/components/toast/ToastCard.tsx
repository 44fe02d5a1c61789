import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { Fill, Row } from '../layout/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { type ToastContent, UNDO_TIMEOUT_MS } from './showToast';

const COUNTDOWN_HEIGHT = 3;

export function ToastCard({ id, message, icon, iconColor, onUndo }: ToastContent) {
  const { t } = useTranslation();

  return (
    <Frame $isInteractive={onUndo !== undefined}>
      <Surface $gap="md">
        <Icon name={icon} color={iconColor} />
        <Message>
          <Text role="alert" size="label" weight="medium" color="inverseText">
            {message}
          </Text>
        </Message>
        {onUndo && <TextButton label={t('common.undo')} color="inverseAccent" onPress={onUndo} />}
        {onUndo && <UndoCountdown key={id} />}
      </Surface>
    </Frame>
  );
}

function UndoCountdown() {
  const remainingPercent = useSharedValue(100);
  const barStyle = useAnimatedStyle(() => ({ right: `${100 - remainingPercent.get()}%` }));

  useEffect(() => {
    remainingPercent.set(withTiming(0, { duration: UNDO_TIMEOUT_MS, easing: Easing.linear }));
  }, [remainingPercent]);

  return <CountdownBar style={barStyle} />;
}

// A toast without an action lets taps through to the controls that it covers.
const Frame = styled.View<{ $isInteractive: boolean }>`
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
  padding: 0 ${spacing.lg}px;
  pointer-events: ${({ $isInteractive }) => ($isInteractive ? 'auto' : 'none')};
`;

const Surface = styled(Row)`
  min-height: ${sizes.button}px;
  padding: 0 ${spacing.md}px 0 ${spacing.lg}px;
  overflow: hidden;
  border-radius: ${radius.card}px;
  background-color: ${selectColor('inverseSurface')};
`;

const Message = styled(Fill)`
  padding: ${spacing.sm}px 0;
`;

const CountdownBar = styled(Animated.View)`
  position: absolute;
  left: 0;
  bottom: 0;
  height: ${COUNTDOWN_HEIGHT}px;
  background-color: ${selectColor('inverseAccent')};
`;
