import { backup } from './backup';
import { common } from './common';
import { dashboard } from './dashboard';
import { history } from './history';
import { reportDocument } from './reportDocument';
import { reports } from './reports';
import { saleForm } from './saleForm';
import { settings } from './settings';
import { validation } from './validation';

export const fr = {
  backup,
  common,
  dashboard,
  history,
  reportDocument,
  reports,
  saleForm,
  settings,
  validation,
};
