import type { SiteSummary } from '../../domain/sites/siteList';
import type { ColorToken } from '../../theme/colors';
import type { SiteLocationKey } from '../../types/site';

const RECENT_DAY_COUNT = 7;

export const MARKER_COLORS = {
  lastUsed: { fill: 'warning', stroke: 'warning', text: 'card' },
  recent: { fill: 'warningTint', stroke: 'warning', text: 'warning' },
  earlier: { fill: 'card', stroke: 'outline', text: 'text' },
  next: { fill: 'primary', stroke: 'primary', text: 'onPrimary' },
  selected: { fill: 'primary', stroke: 'primary', text: 'onPrimary' },
} satisfies Record<string, Record<'fill' | 'stroke' | 'text', ColorToken>>;

export type BodyMarker = {
  siteId: string;
  locationKey: SiteLocationKey;
  /** `inactive` is a small dashed ring without text. */
  variant: keyof typeof MARKER_COLORS | 'inactive';
  daysSinceUse: number | null;
  isResting: boolean;
  isChecked?: boolean;
};

function getMarkerVariant(summary: SiteSummary): BodyMarker['variant'] {
  const { daysSinceUse, recentUseCount, compounds } = summary;
  if (summary.nextCompounds.length > 0) return 'next';
  if (summary.isLastUsed) return 'lastUsed';
  if (daysSinceUse !== null && daysSinceUse < RECENT_DAY_COUNT) return 'recent';
  return compounds.length > 0 || recentUseCount > 0 ? 'earlier' : 'inactive';
}

/** The user's own sites have no position on the figure, and so no marker. */
export const listBodyMarkers = (summaries: SiteSummary[]): BodyMarker[] =>
  summaries.flatMap((summary) => {
    const { site, daysSinceUse, isResting } = summary;
    if (!site.locationKey) return [];
    const variant = getMarkerVariant(summary);
    return { siteId: site.id, locationKey: site.locationKey, variant, daysSinceUse, isResting };
  });
