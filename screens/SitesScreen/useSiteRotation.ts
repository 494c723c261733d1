import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type BodyView, SITE_POSITIONS } from '../../components/body/bodyGeometry';
import type { BodyMarker } from '../../components/body/SiteMarker';
import { groupSites, type SiteSummary } from '../../domain/sites/siteList';
import { useAppState } from '../../hooks/useAppStore';
import { findById } from '../../store/recordLists';

function toMarkers({ site, number, isNext }: SiteSummary): BodyMarker[] {
  if (!site.locationKey) return [];
  const position = { siteId: site.id, locationKey: site.locationKey };
  if (number === null) return [{ ...position, variant: 'dashed' }];
  return [{ ...position, number, variant: isNext ? 'next' : 'outlined' }];
}

/** The rotation on display. The diagram shows the next site's side until the user picks a view. */
export function useSiteRotation() {
  const records = useAppState(
    useShallow(({ sites, compounds, logIndex }) => ({ sites, compounds, logIndex })),
  );
  const [selectedCompoundId, setSelectedCompoundId] = useState<string | null>(null);
  const [selectedView, setSelectedView] = useState<BodyView | null>(null);

  const compounds = records.compounds.filter(({ archivedAt }) => !archivedAt);
  const compound = findById(compounds, selectedCompoundId) ?? compounds[0] ?? null;
  const groups = groupSites(compound, records);
  const summaries = Object.values(groups).flat();
  const nextLocationKey = summaries.find(({ isNext }) => isNext)?.site.locationKey;

  function selectCompound(compoundId: string | null) {
    setSelectedCompoundId(compoundId);
    setSelectedView(null);
  }

  return {
    compounds,
    compound,
    groups,
    summaries,
    markers: summaries.flatMap(toMarkers),
    view: selectedView ?? (nextLocationKey ? SITE_POSITIONS[nextLocationKey].view : 'front'),
    selectView: setSelectedView,
    selectCompound,
  };
}
