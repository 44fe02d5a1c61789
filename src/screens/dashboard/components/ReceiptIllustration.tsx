import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { toTint } from '../../../theme/colors';

const RECEIPT_PATH = 'M25 16a6 6 0 0 1 6-6h42a6 6 0 0 1 6 6v76l-9-6-9 6-9-6-9 6-9-6-9 6z';

export function ReceiptIllustration() {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={104} height={104}>
      <Circle cx={52} cy={52} r={52} fill={toTint(colors.accent)} />
      <Path
        d={RECEIPT_PATH}
        fill={colors.surfaceVariant}
        stroke={colors.inputBorder}
        strokeLinejoin="round"
      />
      <Rect x={36} y={22} width={20} height={4} rx={2} fill={colors.inputBorder} />
      <Rect x={36} y={56} width={8} height={14} rx={2} fill={colors.accent} opacity={0.5} />
      <Rect x={48} y={46} width={8} height={24} rx={2} fill={colors.accent} opacity={0.75} />
      <Rect x={60} y={34} width={8} height={36} rx={2} fill={colors.accent} />
    </Svg>
  );
}
