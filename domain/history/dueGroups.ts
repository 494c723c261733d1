import groupBy from 'lodash/groupBy';

import { suggestGroupSites } from '../sites/groupSites';
import type { RotationRecords } from '../sites/rotation';
import type { DueItem } from './today';

/** The routines of one card on Today. */
export type DueGroup = [DueItem, ...DueItem[]];

/** A card has one headline, so a routine with a question or another state keeps its own card. */
const getGroupKey = ({ compound, slot, urgency, recentLog, question }: DueItem): string =>
  question ? `compound ${compound.id}` : `time ${slot.dueAtMs} ${urgency} ${recentLog !== null}`;

/** Joins the items that are due in the same minute. The order of `dueItems` is kept. */
export function groupDueItems(
  dueItems: DueItem[],
  sameSitePairs: string[],
  records: RotationRecords,
): DueGroup[] {
  return Object.values(groupBy(dueItems, getGroupKey)).map((items) => {
    const compounds = items.map(({ compound }) => compound);
    const sites = suggestGroupSites(compounds, sameSitePairs, records);
    return items.map((item, index) => ({ ...item, nextSite: sites[index] ?? null })) as DueGroup;
  });
}
