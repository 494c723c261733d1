import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/metrics';
import { useToneColors } from '../theme/tones';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './option';
import { Touchable } from './Touchable';

export function OptionGrid<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

type OptionButtonProps = { label: string; isSelected: boolean; onPress(): void };

function OptionButton({ label, isSelected, onPress }: OptionButtonProps) {
  const styles = useStyles();
  const { fill, foreground } = useToneColors(isSelected ? 'primary' : 'neutral');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      fill={fill}
      style={[styles.option, isSelected && styles.selected]}
    >
      <AppText weight="semibold" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: SIZES.control,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: SIZES.selectedBorder,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
}));
