import xor from 'lodash/xor';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { MultiSitePickerSheet } from '../../../components/body/SitePickerSheet';
import { Row } from '../../../components/rows/Row';
import { useActions } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import type { Compound } from '../../../types/compound';

/** The choice is saved once, when the sheet closes. */
export function RoutineSitesRow({ compound }: { compound: Compound }) {
  const { t, formatCompoundName } = useFormatter();
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const [draftSiteIds, setDraftSiteIds] = useState<string[] | null>(null);
  const name = formatCompoundName(compound);

  function closeSheet(siteIds: string[]) {
    setDraftSiteIds(null);
    if (xor(siteIds, compound.siteIds).length === 0) return;
    void submit(() => actions.selectRotationSites(compound.id, siteIds));
  }

  return (
    <>
      <Row
        label={t('sites.routineSites.label')}
        caption={t('sites.routineSites.caption', { name })}
        icon={ListChecks}
        onPress={() => setDraftSiteIds(compound.siteIds)}
      />
      {draftSiteIds && (
        <MultiSitePickerSheet
          isOpen
          title={t('sites.routineSites.title', { name })}
          compound={compound}
          siteIds={draftSiteIds}
          onChange={setDraftSiteIds}
          onClose={() => closeSheet(draftSiteIds)}
        />
      )}
    </>
  );
}
