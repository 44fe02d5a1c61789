import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/metrics';
import { selectColor } from '../../../theme/themes';
import { DELETE_DISTANCE, useSwipeToDelete } from '../hooks/useSwipeToDelete';

const DELETE_ACTION_NAME = 'delete';

interface DeletableRowProps {
  label: string;
  height: number;
  onPress(): void;
  /** Resolves with whether the deletion succeeded. */
  onDelete(): Promise<boolean>;
}

/** A pressable row that a left swipe, or a screen reader's action, deletes. */
export function DeletableRow(props: PropsWithChildren<DeletableRowProps>) {
  const { label, height, onPress, onDelete, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { panGesture, slideStyle, isSwiping } = useSwipeToDelete(label, onDelete);

  function handlePress() {
    if (!isSwiping) {
      onPress();
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === DELETE_ACTION_NAME) {
      onDelete();
    }
  }

  // React Native's Pressable: on iOS, the gesture library's button omits `accessibilityActions`.
  return (
    <>
      {isSwiping && <DeleteBackground />}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          <Pressable
            role="button"
            aria-label={label}
            accessibilityActions={[{ name: DELETE_ACTION_NAME, label: t('common.delete') }]}
            style={({ pressed }) => [
              styles.row,
              { height, backgroundColor: pressed ? colors.surfaceVariant : colors.surface },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            onPress={handlePress}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

function DeleteBackground() {
  const { t } = useTranslation();

  return (
    <DangerFill aria-hidden style={StyleSheet.absoluteFill}>
      <Label>
        <Icon name="trash-outline" color="onDangerFill" />
        <Text size="micro" weight="medium" color="onDangerFill">
          {t('common.delete')}
        </Text>
      </Label>
    </DangerFill>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });

const DangerFill = styled.View`
  align-items: flex-end;
  justify-content: center;
  background-color: ${selectColor('dangerFill')};
`;

const Label = styled.View`
  width: ${DELETE_DISTANCE}px;
  align-items: center;
  gap: ${spacing.xxs}px;
`;
