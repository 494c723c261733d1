import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../../components/content/Note';
import { MultiChipGroup } from '../../components/controls/ChipGroup';
import { MissingRecord } from '../../components/feedback/MissingRecord';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { FormScreen } from '../../components/layout/FormScreen';
import { DeleteRow } from '../../components/rows/DeleteRow';
import { TextField } from '../../components/fields/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { listOrderedSites } from '../../domain/sites/siteCatalog';
import { useAppState } from '../../hooks/useAppStore';
import { useRoutineOptions } from '../../hooks/useRoutineOptions';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import type { Site } from '../../types/site';
import { useSiteForm } from './useSiteForm';

export function SiteFormScreen({ route }: RootScreenProps<'SiteForm'>) {
  const { t } = useTranslation();
  const siteId = route.params?.siteId;
  const sites = useAppState((state) => state.sites);
  // Read once, so that the form stays as it is while it closes after a deletion.
  const [site] = useState(() => findById(listOrderedSites(sites), siteId));
  if (!siteId || site) return <SiteForm site={site} compoundId={route.params?.compoundId} />;

  return (
    <MissingRecord
      screenTitle={t('sites.form.editTitle')}
      title={t('sites.form.missingTitle')}
      message={t('sites.form.missingMessage')}
    />
  );
}

type SiteFormProps = { site: Site | undefined; compoundId: string | undefined };

function SiteForm({ site, compoundId }: SiteFormProps) {
  const { t } = useTranslation();
  const form = useSiteForm(site, compoundId);
  const routineOptions = useRoutineOptions(form.compounds);
  const sideOptions = [
    { value: 'none', label: t('sites.form.noSide') },
    { value: 'L', label: t('sites.form.left') },
    { value: 'R', label: t('sites.form.right') },
  ] as const;

  return (
    <FormScreen
      title={t(site ? 'sites.form.editTitle' : 'sites.form.addTitle')}
      form={{ isBusy: form.isBusy, saveError: form.errorMessage }}
      onSave={form.saveForm}
    >
      <TextField
        label={t('sites.form.name')}
        value={form.name}
        onChangeText={form.setName}
        error={form.nameError}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={!site}
        returnKeyType="done"
      />
      <SectionLabel label={t('sites.form.side')} />
      <SegmentedControl
        accessibilityLabel={t('sites.form.side')}
        options={sideOptions}
        value={form.side ?? 'none'}
        onChange={(value) => form.setSide(value === 'none' ? null : value)}
      />
      {routineOptions.length > 0 && (
        <>
          <SectionLabel label={t('sites.form.routines')} />
          <MultiChipGroup
            accessibilityLabel={t('sites.form.routines')}
            options={routineOptions}
            values={form.compoundIds}
            onChange={form.setCompoundIds}
          />
        </>
      )}
      <Note text={t('sites.form.explanation')} />
      {site && <DeleteRow label={t('sites.actions.delete')} onPress={form.deleteAndClose} />}
    </FormScreen>
  );
}
