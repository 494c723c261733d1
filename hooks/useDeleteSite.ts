import type { Site } from '../types/site';
import { useActions } from './useAppStore';
import { useDeleteRecord } from './useDeleteRecord';
import { useFormatter } from './useFormatter';

export function useDeleteSite(): (site: Site) => Promise<boolean> {
  const { t, formatSiteName } = useFormatter();
  const actions = useActions();
  const deleteRecord = useDeleteRecord();

  return (site) =>
    deleteRecord({
      title: t('sites.delete.title'),
      message: t('sites.delete.message', { name: formatSiteName(site) }),
      doneMessage: t('sites.delete.done'),
      onDelete: () => actions.deleteSite(site.id),
    });
}
