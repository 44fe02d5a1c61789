import type { Translation } from '../../translation';
import type { en } from '../en';

export const reports: Translation<typeof en.reports> = {};
