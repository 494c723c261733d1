import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import { useState } from 'react';

import { isDuplicateName, parseName } from '../../domain/input/fieldValidation';
import { listOrderedSites } from '../../domain/sites/siteCatalog';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useDeleteSite } from '../../hooks/useDeleteSite';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit } from '../../hooks/useSubmit';
import type { Site } from '../../types/site';
import { formatFieldError } from '../../utils/i18n/fieldError';

/** Without `site`, the form adds one, with the routine of `compoundId` preselected. */
export function useSiteForm(site: Site | undefined, compoundId: string | undefined) {
  const formatter = useFormatter();
  const { t, formatSiteName } = formatter;
  const navigation = useNavigation();
  const actions = useActions();
  const { generateId } = useServices();
  const sites = useAppState((state) => state.sites);
  const compounds = useAppState((state) => state.compounds).filter(({ archivedAt }) => !archivedAt);
  const showSnackbar = useSnackbar();
  const deleteSite = useDeleteSite();
  const { submit, isBusy, errorMessage } = useSubmit();

  const [id] = useState(() => site?.id ?? generateId());
  const [name, setName] = useState(site?.name ?? '');
  const [side, setSide] = useState(site?.side ?? null);
  const [initialCompoundIds] = useState(() =>
    compounds
      .filter((compound) =>
        site ? compound.siteIds.includes(site.id) : compound.id === compoundId,
      )
      .map((compound) => compound.id),
  );
  const [compoundIds, setCompoundIds] = useState(initialCompoundIds);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { allowLeaving } = useDiscardGuard(
    name !== (site?.name ?? '') ||
      side !== (site?.side ?? null) ||
      xor(compoundIds, initialCompoundIds).length > 0,
  );

  const parsedName = parseName(name);
  const otherNames = listOrderedSites(sites)
    .filter((other) => other.id !== id)
    .map(formatSiteName);
  const nameError = isDuplicateName(formatSiteName({ name, side, locationKey: null }), otherNames)
    ? t('sites.form.duplicateName')
    : formatFieldError(parsedName, formatter);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveForm() {
    setHasSubmitted(true);
    if (!parsedName.ok || nameError) return;
    await submit(async () => {
      await actions.saveSite({ id, name: parsedName.value, side }, compoundIds);
      if (!site) showSnackbar({ message: t('sites.form.added') });
      closeForm();
    });
  }

  async function deleteAndClose() {
    if (site && (await deleteSite(site))) closeForm();
  }

  return {
    name,
    setName,
    nameError: hasSubmitted ? nameError : undefined,
    side,
    setSide,
    compounds,
    compoundIds,
    setCompoundIds,
    isBusy,
    errorMessage,
    saveForm,
    deleteAndClose,
  };
}
