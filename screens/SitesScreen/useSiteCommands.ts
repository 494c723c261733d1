import difference from 'lodash/difference';

import { moveSiteId } from '../../domain/sites/rotation';
import type { SiteSummary } from '../../domain/sites/siteList';
import { announceMessage } from '../../hooks/useAnnouncement';
import { useActions } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import type { Compound } from '../../types/compound';
import type { Site } from '../../types/site';

type MoveCommand = { name: 'moveUp' | 'moveDown'; run(): void };

export type SiteCommands = ReturnType<typeof useSiteCommands>;

const listIds = (compounds: Compound[]): string[] => compounds.map(({ id }) => id);

/** The changes to the sites in view. `rotationIds` are those of `compound`; null stands for all routines. */
export function useSiteCommands(compound: Compound | null, rotationIds: string[]) {
  const { t, formatCompoundName, formatList, formatSiteName } = useFormatter();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  const reorderSites = async (siteIds: string[]) =>
    compound !== null && submit(() => actions.reorderRotation(compound.id, siteIds));

  async function moveSite(site: Site, toIndex: number) {
    if (await reorderSites(moveSiteId(rotationIds, site.id, toIndex))) {
      announceMessage(t('sites.moved', { name: formatSiteName(site), number: toIndex + 1 }));
    }
  }

  function listMoveCommands(site: Site): MoveCommand[] {
    const index = rotationIds.indexOf(site.id);
    if (!compound || index < 0) return [];
    const moves = [
      { name: 'moveUp', toIndex: index - 1 },
      { name: 'moveDown', toIndex: index + 1 },
    ] as const;
    return moves
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < rotationIds.length)
      .map(({ name, toIndex }) => ({ name, run: () => void moveSite(site, toIndex) }));
  }

  /** The snackbar names the routines of `compounds`, because the change reaches no other. */
  const changeSite = (
    site: Site,
    compounds: Compound[],
    change: 'enabled' | 'resting' | 'removed',
    apply: () => Promise<unknown>,
  ) =>
    submit(async () => {
      await apply();
      showSnackbar({
        message: t(`sites.changed.${change}`, {
          name: formatSiteName(site),
          routines: formatList(compounds.map(formatCompoundName)),
        }),
        action: {
          label: t('ui.undo'),
          onPress: () => void submit(() => actions.restoreRotations(compounds)),
        },
      });
    });

  const enableSite = (site: Site, compounds: Compound[]) =>
    changeSite(site, compounds, 'enabled', () => actions.enableSite(site.id, listIds(compounds)));

  const restSite = (site: Site, compounds: Compound[]) =>
    changeSite(site, compounds, 'resting', () => actions.restSite(site.id, listIds(compounds)));

  const removeSite = (site: Site, compounds: Compound[]) =>
    changeSite(site, compounds, 'removed', () =>
      actions.removeSiteFromRotations(site.id, listIds(compounds)),
    );

  /** Null for a site that no routine has while all routines are in view: it has no target. */
  function getToggleCommand({ site, isEnabled, compounds, restingCompounds }: SiteSummary) {
    if (isEnabled) return () => void restSite(site, difference(compounds, restingCompounds));
    const targets = compound ? [compound] : restingCompounds;
    return targets.length > 0 ? () => void enableSite(site, targets) : null;
  }

  return { reorderSites, listMoveCommands, enableSite, restSite, removeSite, getToggleCommand };
}
