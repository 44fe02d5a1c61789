import styled from 'styled-components/native';
import { Row } from '../../../components/layout/Flex';
import { AmountFigure } from '../../../components/ui/AmountFigure';
import { PressableCard } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { useFormatter } from '../../../state/contexts';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { heights } from '../dashboardLayout';

interface FigureTileProps {
  icon: IconName;
  color: ColorName;
  label: string;
  figure: { amountMinor: number } | { text: string };
  onPress(): void;
}

export function FigureTile({ icon, color, label, figure, onPress }: FigureTileProps) {
  const { formatMoney } = useFormatter();
  const figureText = 'text' in figure ? figure.text : formatMoney(figure.amountMinor);

  return (
    <Container aria-label={`${label}, ${figureText}`} onPress={onPress}>
      <Row $gap="sm">
        <IconCircle icon={icon} color={color} size={28} />
        <Text size="caption" weight="medium" color="textSecondary" numberOfLines={2}>
          {label}
        </Text>
      </Row>
      {'text' in figure ? (
        <Text size="heading" weight="bold" numberOfLines={1}>
          {figure.text}
        </Text>
      ) : (
        <AmountFigure amountMinor={figure.amountMinor} size="heading" />
      )}
    </Container>
  );
}

const Container = styled(PressableCard)`
  flex: 1;
  min-height: ${heights.figureTile}px;
  justify-content: space-between;
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px;
`;
