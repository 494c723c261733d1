import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { SPACING } from '../../theme/metrics';
import { DateTimePickerPrompt } from '../fields/DateTimePickerPrompt';
import { FieldError } from '../fields/FieldError';
import type { IconComponent } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { Row } from './Row';

export type PickerFieldProps<Value> = {
  label: string;
  icon?: IconComponent;
  value: Value | null;
  onChange(value: Value): void;
  /** The picker's starting point while `value` is null. */
  defaultValue?: Value;
  emptyLabel?: string;
  /** Shows a clear button while there is a value. */
  onClear?(): void;
  error?: string | null;
};

type PickerRowProps = PickerFieldProps<string> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> & {
    defaultValue: string;
    formatValue(value: string): string;
  };

/** The common part of `DateRow` and `TimeRow`. */
export function PickerRow({
  label,
  icon,
  value,
  onChange,
  defaultValue,
  emptyLabel,
  onClear,
  error,
  formatValue,
  ...pickerProps
}: PickerRowProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const isClearable = onClear !== undefined && value !== null;

  function handleConfirm(pickedValue: string) {
    setIsPicking(false);
    onChange(pickedValue);
  }

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.row}>
          <Row
            label={label}
            icon={icon}
            value={value === null ? (emptyLabel ?? t('ui.notSet')) : formatValue(value)}
            hasChevron={!isClearable}
            onPress={() => setIsPicking(true)}
          />
        </View>
        {isClearable && (
          <IconButton
            icon={X}
            isPlain
            accessibilityLabel={t('ui.clearField', { label })}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      {isPicking && (
        <DateTimePickerPrompt
          {...pickerProps}
          title={label}
          initialValue={value ?? defaultValue}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clearButton: { marginLeft: -SPACING.lg, marginRight: SPACING.xs },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
