import type { Translation } from '../../translation';
import type { en } from '../en';

export const reportDocument: Translation<typeof en.reportDocument> = {};
