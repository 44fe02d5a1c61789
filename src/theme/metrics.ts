export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radius = { small: 8, control: 12, card: 16, sheet: 20, bar: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 52,
  tabBar: 60,
  /** The History footer, above which a bottom toast appears. */
  totalFooter: 56,
  /** How far the "Add sale" button rises above the tab bar. */
  addButtonOverhang: 24,
  /** Keeps content readable on a tablet. */
  maxContentWidth: 640,
} as const;

export const durationsMs = { fast: 150, normal: 220, slow: 300 } as const;

export const DISABLED_OPACITY = 0.4;
