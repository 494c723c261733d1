import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { useAppState } from '../../hooks/useAppStore';
import { selectIsConcealed } from '../../store/actions/lockActions';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { useNeutralFill } from '../../theme/tones';
import { LONG_WORD_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import type { SingleChoiceProps } from '../controls/option';

/** Keeps two fields side by side equally wide at the default text size. */
const MIN_WIDTH = 140;

type SelectFieldProps<Value> = Omit<SingleChoiceProps<Value>, 'accessibilityLabel'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** Draws the field itself and lays the phone's picker over it as a transparent touch target. */
export function SelectField<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  style,
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickerStyles = usePickerStyles();
  const { colors, colorScheme } = useTheme();
  const isConcealed = useAppState(selectIsConcealed);
  const fill = useNeutralFill();
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? t('ui.choose');

  // The library also calls this when `value` or `items` change, which is no choice of the user's.
  function handleValueChange(itemValue: string) {
    const option = options.find((candidate) => String(candidate.value) === itemValue);
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <View style={style}>
      <View style={[styles.box, { backgroundColor: colors[fill] }]}>
        <View aria-hidden style={styles.texts}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText
            variant="cardTitle"
            weight="medium"
            color={selectedOption ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={LONG_WORD_MAX_FONT_SCALE}
          >
            {valueLabel}
          </AppText>
        </View>
        <Icon icon={ChevronDown} color="textSecondary" size={SIZES.smallIcon} />
        <PickerSelect
          // Remounting closes iOS's picker, a native modal that the app switcher's blur does not cover.
          key={String(isConcealed)}
          items={options.map((option) => ({
            key: String(option.value),
            value: String(option.value),
            label: option.label,
          }))}
          value={selectedOption ? String(selectedOption.value) : ''}
          placeholder={selectedOption ? {} : { label: valueLabel, value: '' }}
          onValueChange={handleValueChange}
          doneText={t('ui.done')}
          darkTheme={colorScheme === 'dark'}
          fixAndroidTouchableBug
          touchableWrapperProps={{
            style: StyleSheet.absoluteFill,
            ...describeIosTarget(label, valueLabel),
          }}
          pickerProps={{ accessibilityLabel: label, prompt: label }}
          style={pickerStyles}
        >
          <View />
        </PickerSelect>
      </View>
    </View>
  );
}

/** On iOS a wrapper opens the picker. On Android the picker itself is the control. */
const describeIosTarget = (label: string, valueLabel: string) =>
  Platform.select({
    ios: {
      accessibilityRole: 'button',
      accessibilityLabel: label,
      accessibilityValue: { text: valueLabel },
    } as const,
  });

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexGrow: 1,
    minWidth: MIN_WIDTH,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg - SIZES.selectedBorder,
    paddingRight: SPACING.md - SIZES.selectedBorder,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: SIZES.selectedBorder,
    borderColor: colors.transparent,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));

const usePickerStyles = createThemedStyles((colors) => ({
  viewContainer: { ...StyleSheet.absoluteFill },
  // Without this, the container swallows the tap on iOS.
  inputIOSContainer: { pointerEvents: 'none' },
  headlessAndroidContainer: { flex: 1 },
  // TalkBack skips a view whose opacity is 0.
  headlessAndroidPicker: { opacity: 0.01 },
  chevronContainer: { opacity: 0 },
  modalViewMiddle: { backgroundColor: colors.panel, borderTopColor: colors.divider },
  modalViewMiddleDark: { backgroundColor: colors.panel, borderTopColor: colors.divider },
  modalViewBottom: { backgroundColor: colors.card },
  modalViewBottomDark: { backgroundColor: colors.card },
  done: { color: colors.primary },
  doneDark: { color: colors.primary },
}));
