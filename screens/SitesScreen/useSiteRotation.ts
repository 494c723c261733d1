import { useState } from 'react';

import { type BodyView, SITE_POSITIONS } from '../../components/body/bodyGeometry';
import { listBodyMarkers } from '../../components/body/bodyMarkers';
import { useAppState } from '../../hooks/useAppStore';
import { useSiteGroups } from '../../hooks/useSiteGroups';
import type { TabRouteProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';

/**
 * The sites on display. `compound` is null for all routines, which is the first view of a user who
 * has several. The diagram shows the next site's side until the user picks a view.
 */
export function useSiteRotation({ route, navigation }: TabRouteProps<'Sites'>) {
  const compounds = useAppState((state) => state.compounds).filter(({ archivedAt }) => !archivedAt);
  const selectedCompoundId = route.params?.compoundId;
  const [selectedView, setSelectedView] = useState<BodyView | null>(null);

  const compound =
    (compounds.length > 1 ? findById(compounds, selectedCompoundId) : compounds[0]) ?? null;
  const groups = useSiteGroups(compound);
  const summaries = [...groups.rotation, ...groups.others];
  const markers = listBodyMarkers(summaries);
  const nextMarker = markers.find(({ variant }) => variant === 'next');

  function selectCompound(compoundId: string | null) {
    navigation.setParams({ compoundId: compoundId ?? undefined });
    setSelectedView(null);
  }

  return {
    compounds,
    compound,
    groups,
    summaries,
    markers,
    view: selectedView ?? (nextMarker ? SITE_POSITIONS[nextMarker.locationKey].view : 'front'),
    selectView: setSelectedView,
    selectCompound,
  };
}
