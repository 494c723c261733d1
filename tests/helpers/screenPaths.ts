type Control = { role: 'button' | 'tab'; name: RegExp };

type ScreenPath = {
  screenName: string;
  /** Comma-separated names from dev/scenarios.ts. */
  scenario: string;
  /** The controls to press, in order, after a cold start. */
  controls: Control[];
  expectedText: RegExp;
};

const button = (name: RegExp): Control => ({ role: 'button', name });
const tab = (name: RegExp): Control => ({ role: 'tab', name });

const SETTINGS = button(/^Settings$/);
const ROUTINES = tab(/^Routines$/);
const SITES = tab(/^Sites$/);
const VIALS = tab(/^Vials$/);
const ROUTINE_CARD = button(/^Testosterone cypionate/);
const VIAL_IN_USE_CARD = button(/ml left, 200 mg\/ml/);

const createPath = (
  screenName: string,
  controls: Control[],
  expectedText: RegExp,
  scenario = 'hormone',
): ScreenPath => ({ screenName, scenario, controls, expectedText });

/** How a user reaches each screen, for tests in Jest and in the browser. */
export const SCREEN_PATHS: ScreenPath[] = [
  createPath('Welcome', [], /^Not medical advice$/, ''),
  createPath('Setup', [button(/^I understand$/)], /^What do you inject/, ''),
  createPath('Today', [], /^Next site$/),
  createPath('LogForm', [button(/^Log now/)], /^Log injection$/),
  createPath('History', [tab(/^History$/)], /0\.50\sml/),
  createPath('Sites', [SITES], /^Rotation order$/),
  createPath('SiteForm', [SITES, button(/^Add your own site/)], /^Add site$/),
  createPath('Routines', [ROUTINES], /^1\sactive$/),
  createPath('Routine', [ROUTINES, ROUTINE_CARD], /^Last 12\sweeks$/),
  createPath('CompoundForm', [ROUTINES, button(/^Add compound/)], /^Planned amount/),
  createPath('ScheduleForm', [ROUTINES, ROUTINE_CARD, button(/^Schedule, /)], /^Next injection$/),
  createPath('Vials', [VIALS], /^1\sin use$/),
  createPath('VialForm', [VIALS, button(/^Add vial$/)], /^Total volume$/),
  createPath(
    'VialCorrection',
    [VIALS, VIAL_IN_USE_CARD, button(/^Correct what’s left$/)],
    /^Volume left$/,
  ),
  createPath('FinishedVials', [VIALS, button(/^Finished vials/)], /^Empty$/),
  createPath('RefillForm', [VIALS, button(/^Add refill/)], /^In each vial$/),
  createPath('SupplyForm', [VIALS, button(/^Add supply/)], /^Used for each injection$/),
  createPath('SupplyCorrection', [button(/^Alcohol wipes/)], /^How many you have$/, 'supplies'),
  createPath('ReorderWarning', [VIALS, button(/^Reorder warning/)], /^Days before you run out$/),
  createPath('Settings', [SETTINGS], /^Free plan$/),
  createPath('Reminders', [SETTINGS, button(/^Notifications/)], /^Remind again/),
  createPath('Export', [SETTINGS, button(/^Export log/)], /^CSV spreadsheet$/),
  createPath('Backup', [SETTINGS, button(/^Back up and restore/)], /^No backup made yet$/),
  createPath('Import', [SETTINGS, button(/^Import history/)], /^Bring your history$/),
  createPath(
    'EarlierInjections',
    [ROUTINES, ROUTINE_CARD, button(/^Add earlier injections$/)],
    /^Amount each time/,
  ),
  createPath('Appearance', [SETTINGS, button(/^Appearance/)], /^Time format$/),
  createPath('Language', [SETTINGS, button(/^Language/)], /^Deutsch$/),
  createPath('Disclaimer', [SETTINGS, button(/^Disclaimer$/)], /^Not medical advice$/),
  createPath('Paywall', [SETTINGS, button(/^See Pro$/)], /^Unlimited vials$/),
  createPath('Terms', [SETTINGS, button(/^See Pro$/), button(/^Terms$/)], /^Payment and renewal$/),
  createPath('Privacy', [SETTINGS, button(/^Privacy policy$/)], /^What is stored$/),
  createPath(
    'StorageNotice',
    [button(/^Some records couldn’t be read/)],
    /^Damaged$/,
    'hormone,corruptLogs',
  ),
];
