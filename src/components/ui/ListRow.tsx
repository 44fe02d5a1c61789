import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Fill } from '../layout/Flex';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const ROW_HEIGHT = 50;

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
      </Titles>
      {value !== undefined && (
        <Text size="label" color="textSecondary">
          {value}
        </Text>
      )}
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
