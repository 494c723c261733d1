import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, type StyleProp, type TextInput, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { useNeutralFill } from '../../theme/tones';
import { AppText } from '../content/AppText';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { FieldInput, type FieldInputProps } from './FieldInput';

export type TextFieldHandle = { focus(): void };

type TextFieldProps = FieldInputProps & {
  label: string;
  hint?: string;
  error?: string | null;
  /** Marks the field invalid but leaves `error` to the caller, where the field is too narrow. */
  isErrorTextHidden?: boolean;
  /** Shows a counter near this length. Longer text is kept, for the form to reject. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
};

export function TextField({
  label,
  hint,
  error,
  isErrorTextHidden,
  characterLimit,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fill = useNeutralFill();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View style={[styles.field, style]}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={focusInput}
        style={[
          styles.box,
          { backgroundColor: colors[fill] },
          isErrorTextHidden && styles.stretched,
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
        <FieldInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint ?? inputProps.suffix}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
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
  // As tall as its neighbour in a pair, which then has no error text either.
  stretched: { flexGrow: 1 },
  focused: { borderColor: colors.primary, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 1 },
  hint: { paddingHorizontal: SPACING.xs },
}));
