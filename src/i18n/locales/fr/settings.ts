import type { Translation } from '../../translation';
import type { en } from '../en';

export const settings: Translation<typeof en.settings> = {};
