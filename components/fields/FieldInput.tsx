import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import {
  FONT_FAMILIES,
  LONG_AMOUNT_FONT_SIZE,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
} from '../../theme/typography';
import { AppText } from '../content/AppText';

const MULTILINE_MIN_HEIGHT = 72;
const CARET_CLEARANCE = 4;
const ZERO_WIDTH_SPACE = '\u200b';
/** More digits than this do not fit half of a small phone in display type, beside their unit. */
const MAX_DISPLAY_DIGIT_COUNT = 3;

export type FieldInputProps = Omit<TextInputProps, 'style' | 'maxLength' | 'value'> & {
  value: string;
  /** A unit, which follows the last character of the value. */
  suffix?: string;
  /** Moves `suffix` to the end of the line, for a column of fields. */
  isSuffixTrailing?: boolean;
  /** Sets the value in display type, for an amount. */
  isLarge?: boolean;
};

/** The value line of a `TextField`. */
export function FieldInput({
  suffix,
  isSuffixTrailing,
  isLarge,
  ...inputProps
}: FieldInputProps & { ref: Ref<TextInput> }) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [suffixWidth, setSuffixWidth] = useState(0);
  const { value, multiline } = inputProps;
  const isLongAmount =
    Boolean(suffix) && value.replace(/[.,]/, '').length > MAX_DISPLAY_DIGIT_COUNT;
  const textStyle = [styles.text, isLarge && styles.large, isLarge && isLongAmount && styles.long];
  const maxFontScale = isLarge ? MAX_FONT_SCALES.display : undefined;

  const input = (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      autoComplete="off"
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      style={[
        textStyle,
        styles.input,
        multiline && styles.multiline,
        suffix ? [styles.overlay, { paddingRight: suffixWidth }] : null,
      ]}
    />
  );
  if (!suffix) return input;

  return (
    <View style={[styles.line, isSuffixTrailing && styles.spreadLine]}>
      {/* An invisible copy of the value positions the suffix. The input lies over the whole line. */}
      <AppText
        aria-hidden
        numberOfLines={1}
        variant={isLarge ? 'display' : 'cardTitle'}
        style={[textStyle, styles.copy]}
      >
        {value || ZERO_WIDTH_SPACE}
      </AppText>
      <AppText
        weight="medium"
        color="textSecondary"
        onLayout={(event) => setSuffixWidth(event.nativeEvent.layout.width)}
        style={styles.suffix}
      >
        {suffix}
      </AppText>
      {input}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No line height: iOS shifts the text of a single-line input that has one.
  text: {
    paddingVertical: 2,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TYPOGRAPHY.cardTitle.fontSize,
    color: colors.text,
  },
  large: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TYPOGRAPHY.display.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: 0,
  },
  long: { fontSize: LONG_AMOUNT_FONT_SIZE },
  input: { paddingHorizontal: 0 },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    fontFamily: FONT_FAMILIES.regular,
    textAlignVertical: 'top',
  },
  // The negative margin lends the box's right padding to a long amount.
  line: { flexDirection: 'row', alignItems: 'baseline', marginRight: -SPACING.sm },
  spreadLine: { justifyContent: 'space-between', marginRight: 0 },
  copy: { flexShrink: 1, paddingRight: CARET_CLEARANCE, opacity: 0 },
  suffix: { paddingLeft: 2 },
  overlay: { ...StyleSheet.absoluteFill, width: '100%', paddingVertical: 0 },
}));
