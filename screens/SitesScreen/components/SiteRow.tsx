import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Badge } from '../../../components/content/Badge';
import { ColorDot } from '../../../components/content/ColorDot';
import { Switch } from '../../../components/controls/Switch';
import { Touchable } from '../../../components/controls/Touchable';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { RECENT_USE_WEEK_COUNT } from '../../../domain/sites/siteUse';
import { useFormatter } from '../../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';
import type { Compound } from '../../../types/compound';
import { joinDetails, joinSpokenDetails } from '../../../utils/format/joinDetails';
import { useLastUseText } from '../useLastUseText';
import type { SiteCommands } from '../useSiteCommands';

export type SiteRowCallbacks = { commands: SiteCommands; onSelectSite(siteId: string): void };

type SiteRowProps = SiteRowCallbacks & {
  summary: SiteSummary;
  /** The position in a routine's rotation, from 1. */
  number?: number;
  showsRoutines?: boolean;
  dragHandle?: ReactNode;
};

export function SiteRow({
  summary,
  number,
  showsRoutines,
  dragHandle,
  commands,
  onSelectSite,
}: SiteRowProps) {
  const { site, recentUseCount, nextCompounds, restingCompounds, isResting, isLastUsed } = summary;
  const { t, formatCompoundName, formatSiteName } = useFormatter();
  const when = useLastUseText(summary.lastUsedAt);
  const name = formatSiteName(site);
  const isNext = nextCompounds.length > 0;
  const uses =
    recentUseCount > 0 &&
    t('sites.recentUses', { count: recentUseCount, weeks: RECENT_USE_WEEK_COUNT });
  const moveCommands = commands.listMoveCommands(site);
  const toggleSite = commands.getToggleCommand(summary);
  const compounds = showsRoutines ? summary.compounds : [];

  const describeRoutine = (compound: Compound) =>
    joinDetails([
      formatCompoundName(compound),
      nextCompounds.length < compounds.length &&
        nextCompounds.includes(compound) &&
        t('sites.spoken.next'),
      !isResting && restingCompounds.includes(compound) && t('sites.spoken.resting'),
    ]);

  const labelParts = [
    name,
    number ? t('sites.spoken.number', { number }) : null,
    when ? t('sites.spoken.lastUsed', { when }) : t('sites.spoken.notUsed'),
    uses,
    ...compounds.map(describeRoutine),
    isResting && t('sites.spoken.resting'),
    isLastUsed && t('sites.spoken.mostRecent'),
    isNext && t('sites.spoken.next'),
  ];

  return (
    <View style={styles.row}>
      {dragHandle}
      <Touchable
        aria-label={joinSpokenDetails(labelParts)}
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
        <View style={styles.line}>
          <AppText variant="cardTitle" style={styles.shrinking}>
            {name}
          </AppText>
          {isNext && <Badge label={t('sites.legend.next')} tone="primary" />}
          {isLastUsed && <Badge label={t('sites.legend.lastUsed')} tone="warning" />}
          {isResting && <Badge label={t('sites.legend.resting')} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([when ? upperFirst(when) : t('sites.notUsed'), uses])}
        </AppText>
        <View style={styles.line}>
          {compounds.map((compound) => (
            <View key={compound.id} style={[styles.routine, styles.shrinking]}>
              <View style={styles.dot}>
                <ColorDot color={compound.color} />
              </View>
              <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
                {describeRoutine(compound)}
              </AppText>
            </View>
          ))}
        </View>
      </Touchable>
      {toggleSite && (
        <Switch accessibilityLabel={name} isOn={summary.isEnabled} onChange={toggleSite} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.lg },
  texts: {
    flex: 1,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.badge,
  },
  inset: { paddingLeft: SPACING.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  routine: { flexDirection: 'row', gap: SPACING.xs },
  dot: { height: TYPOGRAPHY.caption.lineHeight, justifyContent: 'center' },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
});
