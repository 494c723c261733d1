import backup from './backup.json';
import exportText from './export.json';
import format from './format.json';
import history from './history.json';
import importText from './import.json';
import importTerms from './importTerms.json';
import homeTime from './homeTime.json';
import legal from './legal.json';
import logForm from './logForm.json';
import logGroup from './logGroup.json';
import measurements from './measurements.json';
import notification from './notification.json';
import paywall from './paywall.json';
import pens from './pens.json';
import plan from './plan.json';
import recoveryKey from './recoveryKey.json';
import reminders from './reminders.json';
import restore from './restore.json';
import routinePage from './routinePage.json';
import routines from './routines.json';
import safetyCopy from './safetyCopy.json';
import settings from './settings.json';
import sites from './sites.json';
import storage from './storage.json';
import supplies from './supplies.json';
import today from './today.json';
import ui from './ui.json';
import validation from './validation.json';
import vials from './vials.json';
import welcome from './welcome.json';

export const en = {
  backup,
  export: exportText,
  format,
  history,
  import: importText,
  importTerms,
  homeTime,
  legal,
  logForm,
  logGroup,
  measurements,
  notification,
  paywall,
  pens,
  plan,
  recoveryKey,
  reminders,
  restore,
  routinePage,
  routines,
  safetyCopy,
  settings,
  sites,
  storage,
  supplies,
  today,
  ui,
  validation,
  vials,
  welcome,
};
