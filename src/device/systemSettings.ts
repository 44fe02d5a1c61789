import { Linking } from 'react-native';
import type { SystemSettings } from '../services/appServices';

export const systemSettings: SystemSettings = {
  open: () => Linking.openSettings(),
};
