import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTINE_COLORS } from '../../constants/routineColors';
import { getNextRoutineColor } from '../../domain/compounds/routineColor';
import { useAppState } from '../../hooks/useAppStore';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { Icon } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { SectionLabel } from '../layout/SectionLabel';
import type { CompoundDraftState } from './useCompoundDraft';

export function ColorField({ state }: { state: CompoundDraftState }) {
  const { t } = useTranslation();
  const selectedColor = useAppState(
    ({ compounds }) => state.draft.color ?? getNextRoutineColor(compounds),
  );
  return (
    <>
      <SectionLabel label={t('routines.color.label')} hint={t(`routines.color.${selectedColor}`)} />
      <View role="radiogroup" aria-label={t('routines.color.label')} style={styles.swatches}>
        {ROUTINE_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`routines.color.${color}`)}
            aria-checked={color === selectedColor}
            onPress={() => state.updateDraft({ color })}
            fill={color}
            style={styles.swatch}
          >
            {color === selectedColor && <Icon icon={Check} color="card" strokeWidth={3} />}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  swatch: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
