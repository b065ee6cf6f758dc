import backup from './backup.json';
import batchDetail from './batchDetail.json';
import batchForm from './batchForm.json';
import calendar from './calendar.json';
import common from './common.json';
import dashboard from './dashboard.json';
import insights from './insights.json';
import reports from './reports.json';
import settings from './settings.json';
import shell from './shell.json';
import sweets from './sweets.json';

export const en = {
  backup,
  batchDetail,
  batchForm,
  calendar,
  common,
  dashboard,
  insights,
  reports,
  settings,
  shell,
  sweets,
};
