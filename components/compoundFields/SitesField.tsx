import union from 'lodash/union';
import { useState } from 'react';

import { COMMON_SITE_IDS } from '../../constants/siteCatalog';
import { listOrderedSites } from '../../domain/sites/rotation';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import type { CompoundKind } from '../../types/compound';
import { MultiSitePickerSheet } from '../body/SitePickerSheet';
import { Chip } from '../controls/Chip';
import { MultiChipGroup } from '../controls/ChipGroup';
import { Note } from '../content/Note';
import { SectionLabel } from '../layout/SectionLabel';

type SitesFieldProps = {
  kind: CompoundKind;
  siteIds: string[];
  onChange(siteIds: string[]): void;
};

export function SitesField({ kind, siteIds, onChange }: SitesFieldProps) {
  const { t, formatSiteName } = useFormatter();
  const sites = useAppState((state) => state.sites);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A deselected site keeps its chip, so that the others do not move under the finger.
  const [formerSiteIds, setFormerSiteIds] = useState<string[]>([]);
  const visibleSiteIds = union(COMMON_SITE_IDS[kind], formerSiteIds, siteIds);

  function handleChipChange(selectedSiteIds: string[]) {
    setFormerSiteIds(union(formerSiteIds, siteIds));
    onChange(selectedSiteIds);
  }

  return (
    <>
      <SectionLabel label={t('routines.sites.label')} />
      <MultiChipGroup
        accessibilityLabel={t('routines.sites.label')}
        options={listOrderedSites(sites)
          .filter(({ id }) => visibleSiteIds.includes(id))
          .map((site) => ({ value: site.id, label: formatSiteName(site) }))}
        values={siteIds}
        onChange={handleChipChange}
      >
        <Chip label={t('routines.sites.all')} onPress={() => setIsPickerOpen(true)} />
      </MultiChipGroup>
      {siteIds.length === 0 && <Note text={t('routines.sites.noneChosen')} />}
      <MultiSitePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('routines.sites.label')}
        siteIds={siteIds}
        onChange={onChange}
      />
    </>
  );
}
