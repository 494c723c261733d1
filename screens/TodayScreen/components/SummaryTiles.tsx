import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../../hooks/useAppStore';
import { useRoutineStock } from '../../../hooks/useRoutineStock';
import { selectLatestSeries } from '../../../store/measurementSelectors';
import { SPACING } from '../../../theme/metrics';
import { MeasurementTile } from './MeasurementTile';
import { ProgressCard } from './ProgressCard';
import { VialTile } from './VialTile';

/**
 * The vial, latest measurement and progress of the only routine in use, which `compoundId` names.
 * With several routines it is null, and only an existing measurement shows.
 */
export const SummaryTiles = memo(function SummaryTiles({
  compoundId,
}: {
  compoundId: string | null;
}) {
  const stock = useRoutineStock(compoundId);
  const latestSeries = useAppState(selectLatestSeries);
  if (!stock && !latestSeries) return null;
  return (
    <>
      <View style={styles.tiles}>
        {stock && <VialTile stock={stock} />}
        <MeasurementTile series={latestSeries} />
      </View>
      {stock && <ProgressCard compound={stock.compound} />}
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
