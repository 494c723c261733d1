import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useRoutineOptions } from '../../hooks/useRoutineOptions';
import { SPACING } from '../../theme/metrics';
import type { Compound } from '../../types/compound';
import { ChipGroup } from '../controls/ChipGroup';

type RoutineFilterProps = {
  accessibilityLabel: string;
  /** The label of the first chip, whose `compoundId` is null. */
  allLabel: string;
  compounds: Compound[];
  compoundId: string | null;
  onChange(compoundId: string | null): void;
  /** Precedes the chips. */
  children?: ReactNode;
};

/** One line of chips that scrolls to the edges of the panel. */
export function RoutineFilter({
  allLabel,
  compounds,
  compoundId,
  children,
  ...groupProps
}: RoutineFilterProps) {
  const options = [{ value: null, label: allLabel }, ...useRoutineOptions(compounds)];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.content}
    >
      {children}
      <ChipGroup options={options} value={compoundId} {...groupProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
