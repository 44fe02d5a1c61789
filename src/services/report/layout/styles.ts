import { lightColors as colors } from '../../../theme/colors';

// All lengths are CSS pixels.

/**
 * A4 at 4 px per millimeter, so 1188 px high. WebKit lays A4 out at 744 px and Chromium at 794 px,
 * but both scale a wider document down to the paper, which gives them the same layout.
 */
export const PAGE_WIDTH = 840;
export const PAGE_MARGIN = 56;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
/**
 * Includes the footer. A page ends at 1120 px, so it still fits a sheet that is 5% shorter than
 * expected, such as the 1123 px of A4 in a Chromium that does not scale.
 */
export const CONTENT_HEIGHT = 1064;

const ROW_PADDING = 12;
export const ROW_WIDTH = CONTENT_WIDTH - 2 * ROW_PADDING;
export const COLUMN_GAP = 12;
export const SECTION_GAP = 22;
export const TILE_PADDING = 12;
export const LOGO_SIZE = 80;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: 400 | 700;
  color: string;
}

export const TEXT_STYLES = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: 700, color: colors.accentText },
  businessName: { fontSize: 22, lineHeight: 28, fontWeight: 700, color: colors.text },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: 700, color: colors.text },
  heading: { fontSize: 15, lineHeight: 20, fontWeight: 700, color: colors.text },
  columnHeading: { fontSize: 13, lineHeight: 17, fontWeight: 700, color: colors.onGradient },
  strong: { fontSize: 13, lineHeight: 17, fontWeight: 700, color: colors.text },
  body: { fontSize: 13, lineHeight: 17, fontWeight: 400, color: colors.text },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: 400, color: colors.textSecondary },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: 400, color: colors.textSecondary },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

export interface BoxStyle {
  /** As in CSS: top, left and right, bottom. */
  padding: readonly [number, number, number];
  borderBottomWidth?: number;
  borderColor?: string;
  borderRadius?: number;
  background?: string;
}

const SUBTOTAL_BACKGROUND = '#F0FDF4';
const BODY_ROW: BoxStyle = {
  padding: [4, ROW_PADDING, 4],
  borderBottomWidth: 1,
  borderColor: colors.divider,
};
const SUBTOTAL_ROW: BoxStyle = {
  ...BODY_ROW,
  padding: [5, ROW_PADDING, 5],
  background: SUBTOTAL_BACKGROUND,
};

export const BOX_STYLES = {
  plain: { padding: [0, 0, 0] },
  letterhead: { padding: [0, 0, 20], borderBottomWidth: 3, borderColor: colors.accent },
  sectionHeading: { padding: [0, 0, 8] },
  tile: { padding: [12, TILE_PADDING, 10], borderRadius: 10, background: colors.background },
  headerRow: { padding: [7, ROW_PADDING, 7], background: colors.gradientStart },
  bodyRow: BODY_ROW,
  subtotalRow: SUBTOTAL_ROW,
  lastSubtotalRow: { ...SUBTOTAL_ROW, borderBottomWidth: 2, borderColor: colors.text },
  grandTotalRow: { padding: [12, ROW_PADDING, 0] },
  footer: { padding: [16, 0, 0] },
} satisfies Record<string, BoxStyle>;

export type BoxStyleName = keyof typeof BOX_STYLES;
