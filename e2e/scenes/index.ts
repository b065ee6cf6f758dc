import { BACKUP_SCENES } from './backup';
import { BATCH_SCENES } from './batch';
import { CALENDAR_SCENES } from './calendar';
import { DASHBOARD_SCENES } from './dashboard';
import { INSIGHTS_SCENES } from './insights';
import { REPORTS_SCENES } from './reports';
import { SETTINGS_SCENES } from './settings';
import { SWEETS_SCENES } from './sweets';

export const SCENES = [
  ...DASHBOARD_SCENES,
  ...BATCH_SCENES,
  ...CALENDAR_SCENES,
  ...INSIGHTS_SCENES,
  ...SWEETS_SCENES,
  ...SETTINGS_SCENES,
  ...BACKUP_SCENES,
  ...REPORTS_SCENES,
];
