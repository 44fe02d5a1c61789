import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Fill } from '../layout/Flex';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const ROW_HEIGHT = 50;
/** At font scale 1. In a narrower window, a value beside the title would break its words. */
const MIN_WIDTH_FOR_INLINE_VALUE = 300;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, value, leading, trailing, onPress } = props;
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width >= MIN_WIDTH_FOR_INLINE_VALUE * fontScale;

  const valueText = value !== undefined && (
    <Text size="label" color="textSecondary">
      {value}
    </Text>
  );
  const content = (
    <Content>
      {leading}
      <Titles>
        <Text color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {!isValueInline && valueText}
      </Titles>
      {isValueInline && valueText}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </Content>
  );

  if (!onPress) {
    return content;
  }
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()}>
      {content}
    </ScalePressable>
  );
}

const Content = styled.View`
  min-height: ${ROW_HEIGHT}px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: 0 ${spacing.lg}px;
`;

const Titles = styled(Fill)`
  padding: ${spacing.sm}px 0;
`;
