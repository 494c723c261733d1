import xor from 'lodash/xor';

import { moveSiteId } from '../../domain/sites/siteList';
import { announceMessage } from '../../hooks/useAnnouncement';
import { useActions } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import type { Compound } from '../../types/compound';
import type { Site } from '../../types/site';

type MoveCommand = { name: 'moveUp' | 'moveDown'; run(): void };

export type SiteCommands = ReturnType<typeof useSiteCommands>;

/** The changes to the rotation of `compound`, whose enabled sites are `rotationIds`. */
export function useSiteCommands(compound: Compound | null, rotationIds: string[]) {
  const { t, formatSiteName } = useFormatter();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  const reorderSites = (siteIds: string[]) => submit(() => actions.reorderSites(siteIds));

  async function moveSite(site: Site, toIndex: number) {
    if (await reorderSites(moveSiteId(rotationIds, site.id, toIndex))) {
      announceMessage(t('sites.moved', { name: formatSiteName(site), number: toIndex + 1 }));
    }
  }

  function listMoveCommands(site: Site): MoveCommand[] {
    const index = rotationIds.indexOf(site.id);
    if (index < 0) return [];
    const moves = [
      { name: 'moveUp', toIndex: index - 1 },
      { name: 'moveDown', toIndex: index + 1 },
    ] as const;
    return moves
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < rotationIds.length)
      .map(({ name, toIndex }) => ({ name, run: () => void moveSite(site, toIndex) }));
  }

  /** The row moves to another section, often out of view, so the change is confirmed with Undo. */
  const setSiteEnabled = (site: Site, isEnabled: boolean) =>
    submit(async () => {
      await actions.setSiteEnabled(site.id, isEnabled);
      showSnackbar({
        message: t(isEnabled ? 'sites.switchedOn' : 'sites.switchedOff', {
          name: formatSiteName(site),
        }),
        action: {
          label: t('ui.undo'),
          onPress: () => void submit(() => actions.setSiteEnabled(site.id, !isEnabled)),
        },
      });
    });

  async function setRotationSites(selectedIds: string[]) {
    if (!compound || xor(selectedIds, rotationIds).length === 0) return;
    // A compound with no listed site would use all of them.
    if (selectedIds.length === 0)
      return showSnackbar({ message: t('sites.routineSites.noneChosen') });
    await submit(() => actions.updateCompound({ ...compound, siteIds: selectedIds }));
  }

  const addToRotation = (site: Site) => setRotationSites([...rotationIds, site.id]);

  return { reorderSites, listMoveCommands, setSiteEnabled, setRotationSites, addToRotation };
}
