import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { useDeleteSite } from '../../../hooks/useDeleteSite';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';
import { useLastUseText } from '../useLastUseText';
import type { SiteCommands } from '../useSiteCommands';

const MOVE_ICONS = { moveUp: ArrowUp, moveDown: ArrowDown };

type SiteActionSheetProps = {
  summary: SiteSummary;
  /** The compound that a site outside its rotation can be added to. */
  compound: Compound | null;
  commands: SiteCommands;
  onClose(): void;
};

export function SiteActionSheet({ summary, compound, commands, onClose }: SiteActionSheetProps) {
  const { site, number } = summary;
  const { t, formatCompoundName, formatSiteName } = useFormatter();
  const navigation = useNavigation();
  const deleteSite = useDeleteSite();
  const when = useLastUseText(summary.lastUsedAt);

  const actions = commands.listMoveCommands(site).map(({ name, run }): SheetAction => ({
    label: t(`sites.actions.${name}`),
    icon: MOVE_ICONS[name],
    onPress: run,
  }));
  if (compound && number === null) {
    actions.push({
      label: t('sites.actions.useFor', { name: formatCompoundName(compound) }),
      icon: Plus,
      onPress: () => commands.addToRotation(site),
    });
  }
  actions.push({
    label: t(site.enabled ? 'sites.actions.switchOff' : 'sites.actions.switchOn'),
    icon: site.enabled ? PowerOff : Power,
    onPress: () => commands.setSiteEnabled(site, !site.enabled),
  });
  if (!site.locationKey) {
    actions.push(
      {
        label: t('sites.actions.edit'),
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
