import { Text as NativeText, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useFormatter } from '../../state/contexts';
import { textSizes } from '../../theme/typography';
import { useLayoutWidth } from '../layout/useLayoutWidth';
import { Text, type TextProps } from './Text';

/** The size of the symbol and decimals relative to the integer, in a display figure. */
const DISPLAY_DETAIL_RATIO = 0.62;

/** An upper bound for Roboto Bold, in units of the font size. */
function estimateWidthEm(text: string): number {
  const digitCount = text.match(/[\d$€£¥]/g)?.length ?? 0;
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  return digitCount * 0.6 + separatorCount * 0.3 + (text.length - digitCount - separatorCount);
}

interface AmountFigureProps extends Pick<TextProps, 'color' | 'align' | 'weight'> {
  amountMinor: number;
  size: NonNullable<TextProps['size']>;
}

/** An amount on one line that shrinks to its parent's width, so that it is never ellipsized. */
export function AmountFigure({ amountMinor, size, ...textProps }: AmountFigureProps) {
  const { prefix, integer, suffix } = useFormatter().formatMoneyParts(amountMinor);
  const { width, onLayout } = useLayoutWidth();
  const { fontScale } = useWindowDimensions();

  const { fontSize: maxFontSize, maxScale } = textSizes[size];
  const detailRatio = size === 'display' ? DISPLAY_DETAIL_RATIO : 1;
  const widthEm = estimateWidthEm(integer) + estimateWidthEm(prefix + suffix) * detailRatio;
  const fittedFontSize = width / (widthEm * Math.min(fontScale, maxScale));
  const fontSize = width > 0 ? Math.min(maxFontSize, fittedFontSize) : maxFontSize;
  const detailStyle = { fontSize: fontSize * detailRatio };

  return (
    <Container onLayout={onLayout}>
      <Text weight="bold" {...textProps} size={size} numberOfLines={1} style={{ fontSize }}>
        <NativeText style={detailStyle}>{prefix}</NativeText>
        {integer}
        <NativeText style={detailStyle}>{suffix}</NativeText>
      </Text>
    </Container>
  );
}

const Container = styled.View`
  align-self: stretch;
`;
