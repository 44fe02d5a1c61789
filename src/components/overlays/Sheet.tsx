import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { durationsMs, radius, sizes, spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { SpreadRow } from '../layout/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useEntranceProgress } from '../ui/useEntranceProgress';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
}

/** A bottom sheet. It covers toasts, so its content reports errors inline. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const entranceProgress = useEntranceProgress(durationsMs.normal);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - entranceProgress.get()) * 100}%` }],
  }));

  return (
    <Overlay
      placement="flex-end"
      entranceProgress={entranceProgress}
      onRequestClose={onClose}
      onScrimPress={onClose}
    >
      <Panel style={slideStyle}>
        <Header>
          <Text role="heading" size="heading" weight="bold" numberOfLines={2}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </Header>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <Body $bottomInset={insets.bottom}>{children}</Body>
        </ScrollView>
      </Panel>
    </Overlay>
  );
}

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
  margin-top: ${spacing.xxl}px;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${selectColor('surface')};
`;

const Header = styled(SpreadRow)`
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.sm}px ${spacing.lg}px;
`;

const Body = styled.View<{ $bottomInset: number }>`
  gap: ${spacing.md}px;
  padding: 0 ${spacing.lg}px ${({ $bottomInset }) => $bottomInset + spacing.lg}px;
`;
