import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { SitePickerSheet } from '../../../components/body/SitePickerSheet';
import { SiteThumbnail } from '../../../components/body/SiteThumbnail';
import { Card } from '../../../components/layout/Card';
import { Icon } from '../../../components/content/Icon';
import type { LogIndex } from '../../../domain/logs/logIndex';
import { getSiteLastUsedAt, suggestSite } from '../../../domain/sites/rotation';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { findById } from '../../../store/recordLists';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import type { UpdateLogDraft } from '../useLogDraft';

type SiteCardProps = {
  siteId: string | null;
  compound: Compound;
  otherLogs: LogIndex;
  isNewLog: boolean;
  onChange: UpdateLogDraft;
};

export const SiteCard = memo(function SiteCard({
  siteId,
  compound,
  otherLogs,
  isNewLog,
  onChange,
}: SiteCardProps) {
  const { t, formatSiteName, formatDaysAgo } = useFormatter();
  const today = useToday();
  const sites = useAppState((state) => state.sites);
  const compounds = useAppState((state) => state.compounds);
  const [isPicking, setIsPicking] = useState(false);
  const site = findById(sites, siteId);
  const nextSite = isNewLog
    ? suggestSite(compound, { sites, compounds, logIndex: otherLogs })
    : null;

  function formatCaption(): string | null {
    if (siteId === null) return t('logForm.site.choose');
    if (!isNewLog) return null;
    const isNext = siteId === nextSite?.id;
    const lastUsedAt = getSiteLastUsedAt(otherLogs, siteId);
    if (!lastUsedAt) return t(isNext ? 'logForm.site.next' : 'logForm.site.neverUsed');
    const when = formatDaysAgo(Date.parse(lastUsedAt), today);
    return t(isNext ? 'logForm.site.nextLastUsed' : 'logForm.site.lastUsed', { when });
  }

  const name = siteId === null ? t('logForm.site.none') : formatSiteName(site);
  const caption = formatCaption();
  return (
    <>
      <Card
        accessibilityLabel={[t('logForm.site.label'), name, caption].filter(Boolean).join(', ')}
        onPress={() => setIsPicking(true)}
        style={styles.card}
      >
        <SiteThumbnail site={site} />
        <View style={styles.texts}>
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
        title={t('logForm.site.label')}
        siteId={siteId}
        nextSiteId={nextSite?.id}
        hasNoSiteOption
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
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1, marginRight: -SPACING.sm },
});
