import { Appearance } from 'react-native';
import type { NativeAppearance } from '../services/appServices';

export const nativeAppearance: NativeAppearance = {
  setTheme: theme => Appearance.setColorScheme(theme),
};
