import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { selectColor } from '../../theme/themes';
import { Gradient } from '../ui/Gradient';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Fill, Row } from './Flex';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface BrandHeaderProps {
  title: string;
  exitAction?: keyof typeof EXIT_ICONS;
  /** An icon button at the end of the title row. */
  action?: ReactNode;
}

/** The gradient header of a stack screen. Its children appear below the title. */
export function BrandHeader({
  title,
  exitAction = 'back',
  action,
  children,
}: PropsWithChildren<BrandHeaderProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Container $topInset={Math.max(insets.top, spacing.sm)}>
      <StatusBar barStyle="light-content" />
      <Gradient />
      <Row>
        <IconButton
          icon={EXIT_ICONS[exitAction]}
          label={t(`common.${exitAction}`)}
          color="onGradient"
          size={28}
          onPress={navigation.goBack}
        />
        <Fill>
          <Text role="heading" size="heading" weight="bold" color="onGradient" align="center">
            {title}
          </Text>
        </Fill>
        <ActionArea>{action}</ActionArea>
      </Row>
      {children}
    </Container>
  );
}

const Container = styled.View<{ $topInset: number }>`
  padding: ${({ $topInset }) => $topInset}px ${spacing.sm}px ${spacing.sm}px;
  overflow: hidden;
  border-bottom-left-radius: ${radius.bar}px;
  border-bottom-right-radius: ${radius.bar}px;
  background-color: ${selectColor('gradientEnd')};
`;

const ActionArea = styled.View`
  width: ${sizes.touchTarget}px;
`;
