import once from 'lodash/once';

export const loadSpanish = once(() => ({
  backup: require('./backup.json'),
  export: require('./export.json'),
  format: require('./format.json'),
  history: require('./history.json'),
  legal: require('./legal.json'),
  logForm: require('./logForm.json'),
  notification: require('./notification.json'),
  paywall: require('./paywall.json'),
  reminders: require('./reminders.json'),
  routines: require('./routines.json'),
  settings: require('./settings.json'),
  sites: require('./sites.json'),
  storage: require('./storage.json'),
  supplies: require('./supplies.json'),
  today: require('./today.json'),
  ui: require('./ui.json'),
  validation: require('./validation.json'),
  vials: require('./vials.json'),
  welcome: require('./welcome.json'),
}));
