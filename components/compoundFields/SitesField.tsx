import union from 'lodash/union';
import { useState } from 'react';

import { COMMON_SITE_IDS } from '../../constants/siteCatalog';
import { getDraftRoute, getDraftSiteIds } from '../../domain/compounds/compoundDraft';
import { isSiteResting } from '../../domain/sites/rotation';
import { listOrderedSites } from '../../domain/sites/siteCatalog';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import { joinDetails } from '../../utils/format/joinDetails';
import { MultiSitePickerSheet } from '../body/SitePickerSheet';
import { Note } from '../content/Note';
import { Chip } from '../controls/Chip';
import { MultiChipGroup } from '../controls/ChipGroup';
import { SectionLabel } from '../layout/SectionLabel';
import type { CompoundDraftState } from './useCompoundDraft';

export function SitesField({ state }: { state: CompoundDraftState }) {
  const { t, formatSiteName } = useFormatter();
  const sites = listOrderedSites(useAppState((appState) => appState.sites));
  const compounds = useAppState((appState) => appState.compounds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A deselected site keeps its chip, so that the others do not move under the finger.
  const [formerSiteIds, setFormerSiteIds] = useState<string[]>([]);

  const compound = findById(compounds, state.id) ?? null;
  const siteIds = getDraftSiteIds(state.draft);
  const commonSiteIds = COMMON_SITE_IDS[getDraftRoute(state.draft)];
  const visibleSites = union(commonSiteIds, formerSiteIds, siteIds).flatMap(
    (siteId) => findById(sites, siteId) ?? [],
  );

  const selectSites = (selectedSiteIds: string[]) =>
    state.updateDraft({ siteIds: selectedSiteIds });

  function handleChipChange(selectedSiteIds: string[]) {
    setFormerSiteIds(union(formerSiteIds, siteIds));
    selectSites(selectedSiteIds);
  }

  return (
    <>
      <SectionLabel label={t('routines.sites.label')} />
      <MultiChipGroup
        accessibilityLabel={t('routines.sites.label')}
        options={visibleSites.map((site) => ({
          value: site.id,
          label: joinDetails([
            formatSiteName(site),
            isSiteResting(compound, site.id, compounds) && t('sites.spoken.resting'),
          ]),
        }))}
        values={siteIds}
        onChange={handleChipChange}
      >
        <Chip label={t('routines.sites.all')} onPress={() => setIsPickerOpen(true)} />
      </MultiChipGroup>
      {!sites.some(({ id }) => siteIds.includes(id)) && (
        <Note text={t('routines.sites.noneChosen')} />
      )}
      <MultiSitePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('routines.sites.label')}
        compound={compound}
        siteIds={siteIds}
        onChange={selectSites}
      />
    </>
  );
}
