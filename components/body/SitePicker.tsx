import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogIndex } from '../../domain/logs/logIndex';
import { isSiteResting } from '../../domain/sites/rotation';
import type { SiteSummary } from '../../domain/sites/siteList';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSiteGroups } from '../../hooks/useSiteGroups';
import { SPACING } from '../../theme/metrics';
import type { Compound } from '../../types/compound';
import type { Site } from '../../types/site';
import { joinDetails } from '../../utils/format/joinDetails';
import { Chip } from '../controls/Chip';
import { BodyDiagram } from './BodyDiagram';
import { type BodyView, SITE_POSITIONS } from './bodyGeometry';
import { type BodyMarker, listBodyMarkers } from './bodyMarkers';
import { BodyViewControl } from './BodyViewControl';
import { MarkerLegend } from './MarkerLegend';

const DIAGRAM_HEIGHT = 320;

export type SitePickerContext = {
  /** The routine that the choice is for. Null for one that is not saved yet. */
  compound: Compound | null;
  /** Replaces the stored logs. */
  logIndex?: LogIndex;
  showsNextSite?: boolean;
};

type SitePickerProps = SitePickerContext & {
  isMultiple: boolean;
  selectedSiteIds: readonly string[];
  onPressSite(siteId: string): void;
  onPressNoSite?(): void;
};

const getSiteView = (site: Site | undefined): BodyView | null =>
  site?.locationKey ? SITE_POSITIONS[site.locationKey].view : null;

/** The sites of the routine come first. */
function usePickerSummaries({ compound, logIndex, showsNextSite }: SitePickerContext) {
  const compounds = useAppState((state) => state.compounds);
  const { rotation, others } = useSiteGroups(compound, logIndex);
  return [...rotation, ...others].map((summary) => ({
    ...summary,
    nextCompounds: showsNextSite ? summary.nextCompounds : [],
    isResting: isSiteResting(compound, summary.site.id, compounds),
  }));
}

/** The diagram, with its sites repeated as chips for screen readers and the user's own sites added. */
export function SitePicker({
  isMultiple,
  selectedSiteIds,
  onPressSite,
  onPressNoSite,
  ...context
}: SitePickerProps) {
  const { t, formatSiteName } = useFormatter();
  const summaries = usePickerSummaries(context);
  const isSelected = ({ site }: SiteSummary) => selectedSiteIds.includes(site.id);
  const [view, setView] = useState(getSiteView(summaries.find(isSelected)?.site) ?? 'front');

  const markers = listBodyMarkers(summaries).map((marker): BodyMarker => {
    if (!selectedSiteIds.includes(marker.siteId)) return marker;
    const keepsVariant = !isMultiple && marker.variant !== 'inactive';
    return { ...marker, variant: keepsVariant ? marker.variant : 'selected', isChecked: true };
  });

  function getChipLabels({ site, daysSinceUse, nextCompounds, isResting }: SiteSummary) {
    const name = formatSiteName(site);
    const showsDays = !isMultiple && daysSinceUse !== null;
    const state = isResting
      ? t('sites.spoken.resting')
      : nextCompounds.length > 0 && t('sites.spoken.next');
    return {
      label: joinDetails([
        name,
        showsDays && t('sites.shortDayCount', { days: daysSinceUse }),
        state,
      ]),
      accessibilityLabel: joinDetails([
        name,
        showsDays && t('format.daysAgo', { count: daysSinceUse }),
        state,
      ]),
    };
  }

  return (
    <>
      <BodyViewControl view={view} onChange={setView} />
      <BodyDiagram
        view={view}
        markers={markers}
        onSelectSite={onPressSite}
        height={DIAGRAM_HEIGHT}
      />
      <MarkerLegend markers={markers} />
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={t('ui.sitePicker.sites')}
        style={styles.chips}
      >
        {summaries
          .filter(({ site }) => (getSiteView(site) ?? view) === view)
          .map((summary) => (
            <Chip
              key={summary.site.id}
              role={isMultiple ? 'checkbox' : 'radio'}
              {...getChipLabels(summary)}
              isSelected={isSelected(summary)}
              onPress={() => onPressSite(summary.site.id)}
            />
          ))}
        {onPressNoSite && (
          <Chip
            role="radio"
            label={t('ui.sitePicker.noSite')}
            isSelected={selectedSiteIds.length === 0}
            onPress={onPressNoSite}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
