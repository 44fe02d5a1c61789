import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { durationsMs, radius, spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { useIsKeyboardVisible } from '../layout/useIsKeyboardVisible';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { useEntranceProgress } from '../ui/useEntranceProgress';
import { Overlay } from './Overlay';

const MAX_DIALOG_WIDTH = 340;

export interface DialogProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** Called for Android's back button. A tap outside does nothing: a dialog needs an answer. */
  onClose(): void;
}

/** Its children are the content and the buttons. It covers toasts, so errors are shown inline. */
export function Dialog({
  icon,
  iconColor = 'accent',
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const entranceProgress = useEntranceProgress(durationsMs.fast);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: entranceProgress.get(),
    transform: [{ scale: interpolate(entranceProgress.get(), [0, 1], [0.95, 1]) }],
  }));

  return (
    <Overlay placement="center" entranceProgress={entranceProgress} onRequestClose={onClose}>
      <Panel style={entranceStyle}>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <Body>
            <Heading>
              {!isKeyboardVisible && (
                <IconArea>
                  <IconCircle icon={icon} color={iconColor} size={52} />
                </IconArea>
              )}
              <Text role="heading" size="heading" weight="bold" align="center">
                {title}
              </Text>
              {message !== undefined && (
                <Text size="label" color="textSecondary" align="center">
                  {message}
                </Text>
              )}
            </Heading>
            {children}
          </Body>
        </ScrollView>
      </Panel>
    </Overlay>
  );
}

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  width: 90%;
  max-width: ${MAX_DIALOG_WIDTH}px;
  margin: ${spacing.sm}px 0;
  border-radius: ${radius.sheet}px;
  background-color: ${selectColor('surface')};
`;

const Body = styled.View`
  gap: ${spacing.sm}px;
  padding: ${spacing.xl}px;
`;

const Heading = styled.View`
  gap: ${spacing.sm}px;
  margin-bottom: ${spacing.sm}px;
`;

const IconArea = styled.View`
  align-items: center;
  padding: ${spacing.xs}px;
`;
