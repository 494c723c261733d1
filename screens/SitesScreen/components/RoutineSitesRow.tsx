import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { MultiSitePickerSheet } from '../../../components/body/SitePickerSheet';
import { Row } from '../../../components/rows/Row';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';

type RoutineSitesRowProps = {
  compound: Compound;
  siteIds: string[];
  /** Called once, when the sheet closes. */
  onChange(siteIds: string[]): void;
};

export function RoutineSitesRow({ compound, siteIds, onChange }: RoutineSitesRowProps) {
  const { t, formatCompoundName } = useFormatter();
  const [draftSiteIds, setDraftSiteIds] = useState<string[] | null>(null);
  const name = formatCompoundName(compound);

  function closeSheet(selectedIds: string[]) {
    setDraftSiteIds(null);
    onChange(selectedIds);
  }

  return (
    <>
      <Row
        label={t('sites.routineSites.label')}
        caption={t('sites.routineSites.caption', { name })}
        icon={ListChecks}
        onPress={() => setDraftSiteIds(siteIds)}
      />
      {draftSiteIds && (
        <MultiSitePickerSheet
          isOpen
          title={t('sites.routineSites.title', { name })}
          siteIds={draftSiteIds}
          onChange={setDraftSiteIds}
          onClose={() => closeSheet(draftSiteIds)}
        />
      )}
    </>
  );
}
