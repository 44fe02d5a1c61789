const brandColors = {
  gradientStart: '#14532D',
  gradientEnd: '#15803D',
  onGradient: '#FFFFFF',
  gradientBadge: '#00000040',
  addButtonStart: '#4ADE80',
  addButtonEnd: '#16A34A',
  onAddButton: '#052E16',
  dangerFill: '#DC2626',
  onDangerFill: '#FFFFFF',
};

export const darkColors = {
  ...brandColors,
  background: '#000000',
  surface: '#1F1F23',
  surfaceVariant: '#2D2D30',
  divider: '#3A3A3D',
  inputBorder: '#71717A',
  text: '#FFFFFF',
  textSecondary: '#A1A1AA',
  accent: '#22C55E',
  onAccent: '#052E16',
  accentText: '#22C55E',
  accentMuted: '#21663B',
  danger: '#F87171',
  scrim: '#000000B3',
  inverseSurface: '#F3F4F6',
  inverseText: '#111827',
  inverseAccent: '#166534',
  inverseDanger: '#B91C1C',
  blue: '#60A5FA',
  amber: '#FBBF24',
  violet: '#A78BFA',
  green: '#4ADE80',
  pink: '#F472B6',
  cyan: '#22D3EE',
  orange: '#FB923C',
  lime: '#BEF264',
};

export type ColorName = keyof typeof darkColors;

export const lightColors: Record<ColorName, string> = {
  ...brandColors,
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EBEF',
  divider: '#E5E7EB',
  inputBorder: '#8B919C',
  text: '#111827',
  textSecondary: '#4B5563',
  accent: '#15803D',
  onAccent: '#FFFFFF',
  accentText: '#166534',
  accentMuted: '#9DC9AE',
  danger: '#B91C1C',
  scrim: '#00000080',
  inverseSurface: '#1F1F23',
  inverseText: '#FFFFFF',
  inverseAccent: '#4ADE80',
  inverseDanger: '#F87171',
  blue: '#1D4ED8',
  amber: '#92400E',
  violet: '#6D28D9',
  green: '#166534',
  pink: '#9D174D',
  cyan: '#155E75',
  orange: '#9A3412',
  lime: '#3F6212',
};

export const CATEGORY_PALETTE = [
  'blue',
  'amber',
  'violet',
  'green',
  'pink',
  'cyan',
  'orange',
  'lime',
] as const;

/** `null` is the color index of "Uncategorised". */
export function getCategoryColor(colorIndex: number | null): ColorName {
  return (colorIndex !== null && CATEGORY_PALETTE[colorIndex]) || 'textSecondary';
}

/** Returns a `#RRGGBB` color at 14% opacity, as a ground for text or an icon of that color. */
export function toTint(color: string): string {
  return `${color}24`;
}
