import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { Settings } from '../../types/settings';
import type { LogIndex } from '../logs/logIndex';
import { isKnownTimeZone } from './localTime';

/** Enough to reach back past a journey of some weeks at one or two injections a day. */
const RECENT_LOG_COUNT = 100;

type HomeTimeRecords = {
  settings: Pick<Settings, 'homeTimeZone' | 'lastTimeZoneChange'>;
  displayTimeZone: string;
  logIndex: LogIndex;
};

/** Null where the schedules follow the phone. A backup can name a zone that this phone lacks. */
export const getHomeTimeZone = ({ homeTimeZone }: HomeTimeRecords['settings']): string | null =>
  homeTimeZone !== null && isKnownTimeZone(homeTimeZone) ? homeTimeZone : null;

/** The zones that can be home: the phone's, and those where it has been lately. */
export const listHomeTimeZones = ({ settings, displayTimeZone, logIndex }: HomeTimeRecords) =>
  uniq(
    compact([
      displayTimeZone,
      settings.lastTimeZoneChange?.previousTimeZone,
      settings.homeTimeZone,
      ...logIndex.all.slice(-RECENT_LOG_COUNT).map(({ timeZone }) => timeZone),
    ]),
  )
    .filter(isKnownTimeZone)
    .sort();
