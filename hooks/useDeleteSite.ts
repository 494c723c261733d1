import type { Site } from '../types/site';
import { useActions } from './useAppStore';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useSnackbar } from './useSnackbar';
import { useSubmitWithSnackbar } from './useSubmit';

/** Returns a function that asks, deletes the site, and resolves to true once it is deleted. */
export function useDeleteSite(): (site: Site) => Promise<boolean> {
  const { t, formatSiteName } = useFormatter();
  const actions = useActions();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  return async function deleteSite(site) {
    const isConfirmed = await confirm({
      title: t('sites.delete.title'),
      message: t('sites.delete.message', { name: formatSiteName(site) }),
      confirmLabel: t('ui.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return submit(async () => {
      await actions.deleteSite(site.id);
      showSnackbar({ message: t('sites.delete.done') });
    });
  };
}
