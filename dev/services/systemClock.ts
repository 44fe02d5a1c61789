import { toLocalDateTime } from '../../src/domain/localDate';
import type { Clock } from '../../src/services/appServices';

export const systemClock: Clock = {
  getNow: () => toLocalDateTime(new Date()),
};
