import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import pick from 'lodash/pick';

import { DEFAULT_SETTINGS } from '../../../constants/defaultSettings';
import {
  type BackupSettings,
  PREFERENCE_NAMES,
  type Preferences,
  type Settings,
} from '../../../types/settings';

/** Orders two values of a preference by time, then the default first, then by content. */
function getVersionKey(settings: BackupSettings, name: keyof Preferences): string {
  const isChosen = !isEqual(settings[name], DEFAULT_SETTINGS[name]);
  const updatedAt = settings.preferencesUpdatedAt[name] ?? '';
  return `${updatedAt} ${Number(isChosen)} ${JSON.stringify(settings[name])}`;
}

/**
 * The later value of each preference wins. A file can turn analytics off but never on, and it leaves
 * the app lock alone, because turning that on takes the user's authentication.
 */
export function mergeSettings(local: Settings, incoming: BackupSettings): Settings {
  const laterNames = PREFERENCE_NAMES.filter(
    (name) => getVersionKey(incoming, name) > getVersionKey(local, name),
  );
  const merged = {
    ...local,
    ...pick(incoming, laterNames),
    preferencesUpdatedAt: {
      ...local.preferencesUpdatedAt,
      ...pick(incoming.preferencesUpdatedAt, laterNames),
    },
    analyticsEnabled: local.analyticsEnabled && incoming.analyticsEnabled,
    proEndedAt: max([local.proEndedAt, incoming.proEndedAt]) ?? null,
  };
  return isEqual(merged, local) ? local : merged;
}
