import { DAY_MS } from '../../constants/time';
import { countLogs, findNthLog } from '../logs/logGroup';
import { getLogGroup, type LogIndex } from '../logs/logIndex';
import { getLatestPresentMs } from '../schedules/recentLog';

export const RECENT_USE_WEEK_COUNT = 12;

export type SiteLogs = { logIndex: LogIndex; nowMs: number };

/** Exclusive. A later log was dated by a wrong clock, and is no use of its site. */
const getUseEndMs = (nowMs: number): number => getLatestPresentMs(nowMs) + 1;

export const getSiteLastUsedAt = (siteId: string, { logIndex, nowMs }: SiteLogs): string | null =>
  findNthLog(getLogGroup(logIndex.bySiteId, siteId), 1, 'before', getUseEndMs(nowMs))?.takenAt ??
  null;

export const countRecentSiteUses = (siteId: string, { logIndex, nowMs }: SiteLogs): number =>
  countLogs(getLogGroup(logIndex.bySiteId, siteId), {
    fromMs: nowMs - RECENT_USE_WEEK_COUNT * 7 * DAY_MS,
    toMs: getUseEndMs(nowMs),
  });
