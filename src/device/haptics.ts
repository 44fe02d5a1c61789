import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/appServices';

export const haptics: Haptics = {
  triggerLightImpact: () => trigger('impactLight'),
};
