import { StyleSheet, View } from 'react-native';

import { ColorDot } from '../../../components/content/ColorDot';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';

const DOT_SIZE = 6;

type RoutineDotsProps = { compounds: Compound[]; loggedCompoundIds: string[] };

/** Each of `compounds` has the same position on every day, so that colour is not the only cue. */
export function RoutineDots({ compounds, loggedCompoundIds }: RoutineDotsProps) {
  if (compounds.length === 0) return null;
  return (
    <View style={styles.dots}>
      {compounds.map(({ id, color }) => (
        <ColorDot
          key={id}
          color={loggedCompoundIds.includes(id) ? color : 'transparent'}
          size={DOT_SIZE}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: SPACING.xs,
  },
});
