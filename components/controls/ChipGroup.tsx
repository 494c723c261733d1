import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Chip } from './Chip';
import type { Option, SingleChoiceProps } from './option';

export function ChipGroup<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          dotColor={option.dotColor}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

type MultiChipGroupProps<Value> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
  /** Chips that follow the options. */
  children?: ReactNode;
};

export function MultiChipGroup<Value extends string | number>({
  accessibilityLabel,
  options,
  values,
  onChange,
  children,
}: MultiChipGroupProps<Value>) {
  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          dotColor={option.dotColor}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(xor(values, [option.value]))}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
