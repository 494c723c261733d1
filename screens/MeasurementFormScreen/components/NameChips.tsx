import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { createTextMatcher, toSearchText } from '../../../domain/input/searchText';
import { SPACING } from '../../../theme/metrics';

const MAX_CHIP_COUNT = 6;

type NameChipsProps = { names: string[]; typedText: string; onChoose(name: string): void };

/** The first of `names` that match what has been typed. */
export function NameChips({ names, typedText, onChoose }: NameChipsProps) {
  const isMatch = createTextMatcher(typedText);
  const shownNames = names.filter((name) => isMatch(toSearchText(name))).slice(0, MAX_CHIP_COUNT);
  if (shownNames.length === 0) return null;
  return (
    <View style={styles.chips}>
      {shownNames.map((name) => (
        <Chip key={name} label={name} onPress={() => onChoose(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
