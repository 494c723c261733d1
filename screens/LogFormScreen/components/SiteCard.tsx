import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { SitePickerSheet } from '../../../components/body/SitePickerSheet';
import { SiteThumbnail } from '../../../components/body/SiteThumbnail';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/content/Icon';
import type { LogIndex } from '../../../domain/logs/logIndex';
import { isSiteResting, suggestSite } from '../../../domain/sites/rotation';
import { getSiteLastUsedAt } from '../../../domain/sites/siteUse';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { findById } from '../../../store/recordLists';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import { joinDetails, joinSpokenDetails } from '../../../utils/format/joinDetails';
import type { UpdateLogDraft } from '../useLogDraft';

type SiteCardProps = {
  /** The routine's name, where the form has a site for each of several. */
  label?: string;
  siteId: string | null;
  /** Defaults to the compound's own suggestion. */
  suggestedSiteId?: string | null;
  compound: Compound;
  otherLogs: LogIndex;
  isNewLog: boolean;
  onChange: UpdateLogDraft;
};

export const SiteCard = memo(function SiteCard({
  label,
  siteId,
  suggestedSiteId,
  compound,
  otherLogs,
  isNewLog,
  onChange,
}: SiteCardProps) {
  const { t, formatSiteName, formatDaysAgo } = useFormatter();
  const today = useToday();
  const sites = useAppState((state) => state.sites);
  const compounds = useAppState((state) => state.compounds);
  const nowMs = useAppState((state) => state.nowMs);
  const [isPicking, setIsPicking] = useState(false);
  const site = findById(sites, siteId);
  const records = { sites, logIndex: otherLogs, nowMs };

  function formatCaption(): string | null {
    if (siteId === null) return t('logForm.site.choose');
    if (!isNewLog) return null;
    const isNext = siteId === (suggestedSiteId ?? suggestSite(compound, records)?.id);
    const lastUsedAt = getSiteLastUsedAt(siteId, records);
    if (!lastUsedAt) return t(isNext ? 'logForm.site.next' : 'logForm.site.neverUsed');
    const when = formatDaysAgo(Date.parse(lastUsedAt), today);
    return t(isNext ? 'logForm.site.nextLastUsed' : 'logForm.site.lastUsed', { when });
  }

  const name = siteId === null ? t('logForm.site.none') : formatSiteName(site);
  const isResting = isNewLog && siteId !== null && isSiteResting(compound, siteId, compounds);
  const caption = joinDetails([isResting && t('sites.legend.resting'), formatCaption()]);
  return (
    <>
      <Card
        accessibilityLabel={joinSpokenDetails([t('logForm.site.label'), label, name, caption])}
        onPress={() => setIsPicking(true)}
        style={styles.card}
      >
        <SiteThumbnail site={site} />
        <View style={styles.texts}>
          {label ? (
            <AppText variant="caption" weight="semibold" color={compound.color}>
              {label}
            </AppText>
          ) : null}
          <AppText variant="cardTitle">{name}</AppText>
          {caption ? (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          ) : null}
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Card>
      <SitePickerSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={label ?? t('logForm.site.label')}
        siteId={siteId}
        compound={compound}
        logIndex={otherLogs}
        showsNextSite={isNewLog}
        onChange={(selectedSiteId) => onChange({ siteId: selectedSiteId })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, marginRight: -SPACING.sm },
});
