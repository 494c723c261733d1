import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { BodyDiagram } from '../../components/body/BodyDiagram';
import type { BodyView } from '../../components/body/bodyGeometry';
import { BodyViewControl } from '../../components/body/BodyViewControl';
import { MarkerLegend } from '../../components/body/MarkerLegend';
import { TabScreen } from '../../components/layout/TabScreen';
import { RoutineFilter } from '../../components/routine/RoutineFilter';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import type { TabRouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { NoSitesState } from './components/NoSitesState';
import { RotationList } from './components/RotationList';
import { RoutineSitesRow } from './components/RoutineSitesRow';
import { SiteActionSheet } from './components/SiteActionSheet';
import { SiteSection } from './components/SiteSection';
import { useSiteCommands } from './useSiteCommands';
import { useSiteRotation } from './useSiteRotation';

const MAX_DIAGRAM_HEIGHT = 350;
/** Leaves the top of the list in view on a short screen. */
const DIAGRAM_WINDOW_FRACTION = 0.45;

export function SitesScreen({ route, navigation }: TabRouteProps<'Sites'>) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffsetY = useScrollOffset(scrollRef);
  const { compounds, compound, groups, ...rotation } = useSiteRotation({ route, navigation });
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
        <View style={styles.figure}>
          <BodyDiagram
            view={rotation.view}
            markers={rotation.markers}
            height={Math.min(MAX_DIAGRAM_HEIGHT, windowHeight * DIAGRAM_WINDOW_FRACTION)}
            onSelectSite={setSelectedSiteId}
          />
          <MarkerLegend markers={rotation.markers} />
        </View>
      }
    >
      {compounds.length > 1 && (
        <RoutineFilter
          accessibilityLabel={t('sites.routineFilter')}
          allLabel={t('sites.allRoutines')}
          compounds={compounds}
          compoundId={compound?.id ?? null}
          onChange={rotation.selectCompound}
        />
      )}
      {groups.rotation.length === 0 && (
        <NoSitesState hasRoutines={compounds.length > 0} isRoutineSelected={compound !== null} />
      )}
      {compound ? (
        <RotationList
          key={compound.id}
          summaries={groups.rotation}
          scrollContainer={{ ref: scrollRef, offsetY: scrollOffsetY }}
          {...listProps}
        />
      ) : (
        <SiteSection summaries={groups.rotation} showsRoutines {...listProps} />
      )}
      <RowGroup>
        {compound && <RoutineSitesRow compound={compound} />}
        <Row
          label={t('sites.add')}
          icon={Plus}
          onPress={() => navigation.navigate('SiteForm', { compoundId: compound?.id })}
        />
      </RowGroup>
      <SiteSection label={t('sites.otherSites')} summaries={groups.others} {...listProps} />
      {selectedSummary && (
        <SiteActionSheet
          summary={selectedSummary}
          compound={compound}
          compounds={compounds}
          commands={commands}
          onClose={() => setSelectedSiteId(null)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
