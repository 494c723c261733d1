import { CARD_STATE_VIEWS } from './cardStates';
import { CONCENTRATION_VIEWS } from './concentration';
import { DATA_FILE_VIEWS } from './dataFiles';
import { HISTORY_VIEWS } from './history';
import { IMPORT_VIEWS } from './importHistory';
import { KEEP_COPY_VIEWS } from './keepCopy';
import { LOG_FORM_VIEWS } from './logForm';
import { MEASUREMENT_VIEWS } from './measurements';
import { MISSING_DATA_VIEWS } from './missingData';
import { PLAN_VIEWS } from './plans';
import { REMINDERS_VIEWS } from './reminders';
import { ROUTINE_VIEWS } from './routines';
import { SCHEDULE_KIND_VIEWS } from './scheduleKinds';
import { SETTINGS_VIEWS } from './settings';
import { SITES_VIEWS } from './sites';
import { SUPPLY_VIEWS } from './supplies';
import { TODAY_VIEWS } from './today';
import { TOGETHER_VIEWS } from './together';
import { VIAL_VIEWS } from './vials';

export const ALL_VIEWS = [
  ...TODAY_VIEWS,
  ...TOGETHER_VIEWS,
  ...CARD_STATE_VIEWS,
  ...LOG_FORM_VIEWS,
  ...HISTORY_VIEWS,
  ...MEASUREMENT_VIEWS,
  ...SITES_VIEWS,
  ...ROUTINE_VIEWS,
  ...SCHEDULE_KIND_VIEWS,
  ...PLAN_VIEWS,
  ...VIAL_VIEWS,
  ...SUPPLY_VIEWS,
  ...CONCENTRATION_VIEWS,
  ...SETTINGS_VIEWS,
  ...REMINDERS_VIEWS,
  ...DATA_FILE_VIEWS,
  ...IMPORT_VIEWS,
  ...KEEP_COPY_VIEWS,
  ...MISSING_DATA_VIEWS,
];
