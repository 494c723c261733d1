import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useNeutralFill, useToneColors } from '../../theme/tones';
import { AppText } from '../content/AppText';
import type { SingleChoiceProps } from './option';
import { Touchable } from './Touchable';

/** With less room for its text size, the grid has one column instead of two. */
const MIN_TWO_COLUMN_WIDTH = 300;

type OptionGridProps<Value> = SingleChoiceProps<Value> & {
  /** A last tile that shows or hides further options. */
  disclosure?: { label: string; isExpanded: boolean; onPress(): void };
};

export function OptionGrid<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  disclosure,
}: OptionGridProps<Value>) {
  const styles = useStyles();
  const neutralFill = useNeutralFill();
  const { width, fontScale } = useWindowDimensions();
  const tileStyle = [
    styles.option,
    width / fontScale >= MIN_TWO_COLUMN_WIDTH ? styles.halfWidth : styles.fullWidth,
  ];
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.grid}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={tileStyle}
        />
      ))}
      {disclosure && (
        <Touchable
          aria-expanded={disclosure.isExpanded}
          onPress={() => disclosure.onPress()}
          fill={neutralFill}
          style={tileStyle}
        >
          <AppText weight="semibold" color="primary" align="center">
            {disclosure.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

type OptionButtonProps = {
  label: string;
  isSelected: boolean;
  onPress(): void;
  style: StyleProp<ViewStyle>;
};

function OptionButton({ label, isSelected, onPress, style }: OptionButtonProps) {
  const styles = useStyles();
  const { fill, foreground } = useToneColors(isSelected ? 'primary' : 'neutral');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      fill={fill}
      style={[style, isSelected && styles.selected]}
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
    flexGrow: 1,
    minHeight: SIZES.control,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: SIZES.selectedBorder,
    borderColor: colors.transparent,
  },
  halfWidth: { flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  selected: { borderColor: colors.primary },
}));
