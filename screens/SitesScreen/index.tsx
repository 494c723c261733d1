import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { BodyDiagram } from '../../components/body/BodyDiagram';
import type { BodyView } from '../../components/body/bodyGeometry';
import { BodyViewControl } from '../../components/body/BodyViewControl';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { TabScreen } from '../../components/layout/TabScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { RotationList } from './components/RotationList';
import { RoutineSitesRow } from './components/RoutineSitesRow';
import { SiteActionSheet } from './components/SiteActionSheet';
import { SiteSection } from './components/SiteSection';
import { useSiteCommands } from './useSiteCommands';
import { useSiteRotation } from './useSiteRotation';

const MAX_DIAGRAM_HEIGHT = 350;
/** Leaves the top of the list in view on a short screen. */
const DIAGRAM_WINDOW_FRACTION = 0.45;

export function SitesScreen() {
  const { t, formatCompoundName } = useFormatter();
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { compounds, compound, groups, ...rotation } = useSiteRotation();
  const rotationIds = groups.rotation.map(({ site }) => site.id);
  const commands = useSiteCommands(compound, rotationIds);
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);
  const selectedSummary = rotation.summaries.find(({ site }) => site.id === selectedSiteId);
  const listProps = { commands, onSelectSite: setSelectedSiteId };

  function showView(view: BodyView) {
    rotation.selectView(view);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <TabScreen
      title={t('ui.tabs.sites')}
      scrollRef={scrollRef}
      headerButtons={<BodyViewControl view={rotation.view} onChange={showView} />}
      headerContent={
        <BodyDiagram
          view={rotation.view}
          markers={rotation.markers}
          height={Math.min(MAX_DIAGRAM_HEIGHT, windowHeight * DIAGRAM_WINDOW_FRACTION)}
          onSelectSite={setSelectedSiteId}
        />
      }
    >
      {compounds.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('sites.routineFilter')}
          options={compounds.map((item) => ({ value: item.id, label: formatCompoundName(item) }))}
          value={compound?.id ?? null}
          onChange={rotation.selectCompound}
        />
      )}
      {groups.rotation.length > 0 ? (
        <RotationList summaries={groups.rotation} scrollRef={scrollRef} {...listProps} />
      ) : (
        <EmptyState
          icon={MapPinOff}
          title={t('sites.noneEnabled.title')}
          message={t('sites.noneEnabled.message')}
        />
      )}
      <RowGroup>
        {compound && (
          <RoutineSitesRow
            compound={compound}
            siteIds={rotationIds}
            onChange={commands.setRotationSites}
          />
        )}
        <Row label={t('sites.add')} icon={Plus} onPress={() => navigation.navigate('SiteForm')} />
      </RowGroup>
      <SiteSection
        label={t('sites.otherRoutines')}
        summaries={groups.otherRotations}
        {...listProps}
      />
      <SiteSection label={t('sites.off')} summaries={groups.disabled} {...listProps} />
      {selectedSummary && (
        <SiteActionSheet
          summary={selectedSummary}
          compound={compounds.length > 1 ? compound : null}
          commands={commands}
          onClose={() => setSelectedSiteId(null)}
        />
      )}
    </TabScreen>
  );
}
