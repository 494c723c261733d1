import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  Pressable,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/themeContext';
import { useNeutralFill } from '../theme/tones';
import { FONT_FAMILIES, TYPOGRAPHY } from '../theme/typography';
import { AppText } from './AppText';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';

const MULTILINE_MIN_HEIGHT = 72;

export type TextFieldHandle = { focus(): void };

type TextFieldProps = Omit<TextInputProps, 'style' | 'maxLength' | 'value'> & {
  label: string;
  value: string;
  hint?: string;
  suffix?: string;
  error?: string | null;
  /** Marks the field invalid but leaves `error` to the caller, where the field is too narrow. */
  isErrorTextHidden?: boolean;
  /** Shows a counter near this length. Longer text is kept, for the form to reject. */
  characterLimit?: number;
  /** Sets the value in display type, for an amount. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
};

export function TextField({
  label,
  hint,
  suffix,
  error,
  isErrorTextHidden,
  characterLimit,
  isLarge,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const fill = useNeutralFill();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View style={[styles.field, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[
          styles.box,
          { backgroundColor: colors[fill] },
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <CharacterCounter text={inputProps.value} limit={characterLimit} />
          )}
        </View>
        <View style={styles.line}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint ?? suffix}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            selectionColor={colors.accent}
            keyboardAppearance={colorScheme}
            autoComplete="off"
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              isLarge && styles.largeInput,
              inputProps.multiline && styles.multilineInput,
            ]}
          />
          {suffix ? (
            <AppText weight="medium" color="textSecondary" style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null}
        </View>
      </Pressable>
      {!isErrorTextHidden && <FieldError message={error} />}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg - SIZES.selectedBorder,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: SIZES.selectedBorder,
    borderColor: colors.transparent,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 1 },
  // No line height: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 2,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TYPOGRAPHY.cardTitle.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TYPOGRAPHY.display.fontSize,
    fontVariant: ['tabular-nums'],
  },
  multilineInput: {
    minHeight: MULTILINE_MIN_HEIGHT,
    fontFamily: FONT_FAMILIES.regular,
    textAlignVertical: 'top',
  },
  suffix: { maxWidth: '50%' },
  hint: { paddingHorizontal: SPACING.xs },
}));
