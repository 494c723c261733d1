import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listOrderedSites } from '../../domain/sites/rotation';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import type { Site } from '../../types/site';
import { Chip } from '../controls/Chip';
import { BodyDiagram } from './BodyDiagram';
import { type BodyView, SITE_POSITIONS } from './bodyGeometry';
import { BodyViewControl } from './BodyViewControl';
import type { BodyMarker } from './SiteMarker';

const DIAGRAM_HEIGHT = 300;

type SitePickerProps = {
  isMultiple: boolean;
  selectedSiteIds: readonly string[];
  nextSiteId?: string | null;
  onPressSite(siteId: string): void;
  onPressNoSite?(): void;
};

const getSiteView = (site: Site | undefined): BodyView | null =>
  site?.locationKey ? SITE_POSITIONS[site.locationKey].view : null;

/** The diagram, with its sites repeated as chips for screen readers and the user's own sites added. */
export function SitePicker({
  isMultiple,
  selectedSiteIds,
  nextSiteId,
  onPressSite,
  onPressNoSite,
}: SitePickerProps) {
  const { t } = useTranslation();
  const { formatSiteName } = useFormatter();
  const sites = listOrderedSites(useAppState((state) => state.sites));
  const isSelected = (site: Site) => selectedSiteIds.includes(site.id);
  const [view, setView] = useState(getSiteView(sites.find(isSelected)) ?? 'front');
  const visibleSites = sites.filter((site) => (getSiteView(site) ?? view) === view);

  function getMarkerVariant(site: Site): BodyMarker['variant'] {
    if (isSelected(site)) return 'selected';
    return site.id === nextSiteId ? 'outlined' : 'dashed';
  }

  function getChipLabel(site: Site): string {
    const name = formatSiteName(site);
    return site.id === nextSiteId ? t('ui.sitePicker.nextSite', { name }) : name;
  }

  const markers = sites.flatMap((site) =>
    site.locationKey
      ? { siteId: site.id, locationKey: site.locationKey, variant: getMarkerVariant(site) }
      : [],
  );

  return (
    <>
      <BodyViewControl view={view} onChange={setView} />
      <BodyDiagram
        view={view}
        markers={markers}
        onSelectSite={onPressSite}
        height={DIAGRAM_HEIGHT}
      />
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={t('ui.sitePicker.sites')}
        style={styles.chips}
      >
        {visibleSites.map((site) => (
          <Chip
            key={site.id}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={getChipLabel(site)}
            isSelected={isSelected(site)}
            onPress={() => onPressSite(site.id)}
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
