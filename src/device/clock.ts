import type { Clock } from '../services/appServices';
import { toDeviceDateTime } from './deviceTime';

export const clock: Clock = {
  getNow: () => toDeviceDateTime(Date.now()),
};
