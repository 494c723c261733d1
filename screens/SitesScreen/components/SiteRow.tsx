import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Badge } from '../../../components/content/Badge';
import { Switch } from '../../../components/controls/Switch';
import { Touchable } from '../../../components/controls/Touchable';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/format/joinDetails';
import { useLastUseText } from '../useLastUseText';
import type { SiteCommands } from '../useSiteCommands';

export type SiteRowCallbacks = { commands: SiteCommands; onSelectSite(siteId: string): void };

type SiteRowProps = SiteRowCallbacks & { summary: SiteSummary; dragHandle?: ReactNode };

export function SiteRow({ summary, dragHandle, commands, onSelectSite }: SiteRowProps) {
  const { site, number, isNext, isLastUsed } = summary;
  const { t, formatSiteName } = useFormatter();
  const when = useLastUseText(summary.lastUsedAt);
  const name = formatSiteName(site);
  // The name of a built-in site includes its side.
  const side = site.side && !site.locationKey ? t(`sites.side.${site.side}`) : null;
  const moveCommands = commands.listMoveCommands(site);
  const labelParts = [
    name,
    side,
    when ? t('sites.spoken.lastUsed', { when }) : t('sites.spoken.notUsed'),
    isNext && t('sites.spoken.next'),
    isLastUsed && t('sites.spoken.mostRecent'),
  ];

  return (
    <View style={styles.row}>
      {dragHandle}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={moveCommands.map((command) => ({
          name: command.name,
          label: t(`sites.actions.${command.name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveCommands.find((command) => command.name === nativeEvent.actionName)?.run()
        }
        onPress={() => onSelectSite(site.id)}
        style={[styles.texts, !dragHandle && styles.inset]}
      >
        <View style={styles.title}>
          <AppText variant="cardTitle" style={styles.name}>
            {number === null ? name : t('sites.numberedName', { number, name })}
          </AppText>
          {isNext && <Badge label={t('sites.badge.next')} tone="primary" />}
          {isLastUsed && <Badge label={t('sites.badge.lastUsed')} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([side, when ? upperFirst(when) : t('sites.notUsed')])}
        </AppText>
      </Touchable>
      <Switch
        accessibilityLabel={name}
        isOn={site.enabled}
        onChange={(isOn) => commands.setSiteEnabled(site, isOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.md },
  texts: { flex: 1, paddingVertical: SPACING.sm + 2, borderRadius: RADIUS.badge },
  inset: { paddingLeft: SPACING.lg },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
});
