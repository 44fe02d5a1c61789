import type { Translation } from '../../translation';
import type { en } from '../en';

export const history: Translation<typeof en.history> = {};
