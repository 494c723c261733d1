import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { SiteThumbnail } from '../../../components/body/SiteThumbnail';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Site } from '../../../types/site';
import { useIsNarrowLayout } from '../useIsNarrowLayout';

/** The characters of both facts that fit side by side without a line break. */
const MAX_SIDE_BY_SIDE_LENGTH = 33;

type SiteSummaryProps = { nextSite: Site | null; lastLogText: string; isOnTint: boolean };

export const SiteSummary = memo(function SiteSummary({
  nextSite,
  lastLogText,
  isOnTint,
}: SiteSummaryProps) {
  const { t, formatSiteName } = useFormatter();
  const styles = useStyles();
  const siteName = nextSite ? formatSiteName(nextSite) : t('today.card.noSite');
  const isStacked =
    useIsNarrowLayout() || siteName.length + lastLogText.length > MAX_SIDE_BY_SIDE_LENGTH;
  const lastLogAlignment = isStacked ? undefined : 'right';
  return (
    <View style={[styles.summary, isOnTint && styles.summaryOnTint]}>
      <SiteThumbnail site={nextSite} />
      <View style={[styles.facts, !isStacked && styles.factColumns]}>
        <View accessible style={!isStacked && styles.nextSiteColumn}>
          <AppText variant="caption" color="textSecondary">
            {t('today.card.nextSite')}
          </AppText>
          <AppText weight="semibold">{siteName}</AppText>
        </View>
        <View accessible style={!isStacked && styles.lastLogColumn}>
          <AppText variant="caption" color="textSecondary" align={lastLogAlignment}>
            {t('today.card.lastLogged')}
          </AppText>
          <AppText variant="caption" align={lastLogAlignment}>
            {lastLogText}
          </AppText>
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  summaryOnTint: { backgroundColor: colors.card },
  facts: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
  factColumns: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  nextSiteColumn: { maxWidth: '55%' },
  lastLogColumn: { flex: 1 },
}));
