import { useNavigation } from '@react-navigation/native';
import difference from 'lodash/difference';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { isSiteEnabled } from '../../../domain/sites/rotation';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { useDeleteSite } from '../../../hooks/useDeleteSite';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';
import { useLastUseText } from '../useLastUseText';
import type { SiteCommands } from '../useSiteCommands';

const MOVE_ICONS = { moveUp: ArrowUp, moveDown: ArrowDown };

type SiteActionSheetProps = {
  summary: SiteSummary;
  /** Null while all routines are in view. */
  compound: Compound | null;
  /** Every current compound. */
  compounds: Compound[];
  commands: SiteCommands;
  onClose(): void;
};

export function SiteActionSheet({
  summary,
  compound,
  compounds,
  commands,
  onClose,
}: SiteActionSheetProps) {
  const { site } = summary;
  const { t, formatCompoundName, formatSiteName } = useFormatter();
  const navigation = useNavigation();
  const deleteSite = useDeleteSite();
  const when = useLastUseText(summary.lastUsedAt);
  const toggleSite = commands.getToggleCommand(summary);
  const enablingCompounds = compounds.filter((item) => isSiteEnabled(item, site.id));

  const actions = commands.listMoveCommands(site).map(({ name, run }): SheetAction => ({
    label: t(`sites.actions.${name}`),
    icon: MOVE_ICONS[name],
    onPress: run,
  }));
  if (toggleSite && summary.compounds.length > 0) {
    actions.push({
      label: t(summary.isEnabled ? 'sites.actions.rest' : 'sites.actions.endRest'),
      icon: summary.isEnabled ? Pause : Play,
      onPress: toggleSite,
    });
  }
  if (difference(enablingCompounds, summary.compounds).length > 0) {
    actions.push({
      label: t('sites.actions.restEverywhere'),
      icon: Pause,
      onPress: () => commands.restSite(site, enablingCompounds),
    });
  }
  for (const item of compound ? [compound] : compounds) {
    const isListed = summary.compounds.includes(item);
    actions.push({
      label: t(isListed ? 'sites.actions.removeFrom' : 'sites.actions.useFor', {
        name: formatCompoundName(item),
      }),
      icon: isListed ? Minus : Plus,
      tone: item.color,
      onPress: () => (isListed ? commands.removeSite : commands.enableSite)(site, [item]),
    });
  }
  if (!site.locationKey) {
    actions.push(
      {
        label: t('sites.form.editTitle'),
        icon: Pencil,
        onPress: () => navigation.navigate('SiteForm', { siteId: site.id }),
      },
      {
        label: t('sites.actions.delete'),
        icon: Trash,
        tone: 'danger',
        onPress: () => deleteSite(site),
      },
    );
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      icon={MapPin}
      title={formatSiteName(site)}
      subtitle={when ? t('sites.lastUsed', { when }) : t('sites.notUsed')}
      actions={actions}
    />
  );
}
