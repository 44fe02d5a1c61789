import type { ThemeName } from '../domain/settings';
import { type ColorName, darkColors, lightColors } from './colors';

export interface AppTheme {
  name: ThemeName;
  colors: Record<ColorName, string>;
}

export const themes: Record<ThemeName, AppTheme> = {
  dark: { name: 'dark', colors: darkColors },
  light: { name: 'light', colors: lightColors },
};

/** For styled templates: `background-color: ${selectColor('surface')};`. */
export function selectColor(colorName: ColorName) {
  return ({ theme }: { theme: AppTheme }) => theme.colors[colorName];
}
