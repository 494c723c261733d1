import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { FieldError } from '../../../components/fields/FieldError';
import { FieldPair, usePairedFieldStyle } from '../../../components/fields/FieldPair';
import { TextField, type TextFieldHandle } from '../../../components/fields/TextField';
import { Card } from '../../../components/layout/Card';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import {
  getResultFieldName,
  hasMinusSign,
  type ResultDraft,
  toggleComparator,
  toggleMinusSign,
} from '../../../domain/measurements/measurementDraft';
import {
  findNameSuggestion,
  type NameSuggestion,
  renameResult,
} from '../../../domain/measurements/nameSuggestions';
import type { FieldProps } from '../../../hooks/useDraftForm';
import { SPACING } from '../../../theme/metrics';
import { NameChips } from './NameChips';

/** A decimal keypad has neither of these signs, and on iOS no minus sign. */
const COMPARATORS = [
  { sign: '<', labelKey: 'below' },
  { sign: '>', labelKey: 'above' },
] as const;

type ResultCardProps = {
  result: ResultDraft;
  suggestions: NameSuggestion[];
  /** The names that the form already has a result for. */
  usedNames: string[];
  getFieldProps(field: string): FieldProps;
  onChange(result: ResultDraft): void;
  onRemove?(): void;
};

export function ResultCard(props: ResultCardProps) {
  const { result, suggestions, usedNames, getFieldProps, onChange, onRemove } = props;
  const { t } = useTranslation();
  const pairedStyle = usePairedFieldStyle();
  const valueRef = useRef<TextFieldHandle | null>(null);
  const suggestion = findNameSuggestion(suggestions, result.nameText);
  const units = suggestion?.units ?? [];
  const valueProps = getFieldProps(getResultFieldName(result.id, 'value'));
  const unitProps = getFieldProps(getResultFieldName(result.id, 'unit'));
  const changeName = (name: string) => onChange(renameResult(result, name, suggestions));

  function chooseName(name: string) {
    changeName(name);
    valueRef.current?.focus();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.nameLine}>
        <TextField
          label={t('measurements.form.name')}
          placeholder={t('measurements.form.namePlaceholder')}
          value={result.nameText}
          onChangeText={changeName}
          characterLimit={MAX_NAME_LENGTH}
          autoCorrect={false}
          style={styles.name}
          {...getFieldProps(getResultFieldName(result.id, 'name'))}
        />
        {onRemove && (
          <IconButton
            icon={X}
            isPlain
            accessibilityLabel={t('measurements.form.removeResult', { name: result.nameText })}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
      {!suggestion && (
        <NameChips
          names={suggestions.map(({ label }) => label).filter((name) => !usedNames.includes(name))}
          typedText={result.nameText}
          onChoose={chooseName}
        />
      )}
      <FieldPair>
        <TextField
          label={t('measurements.form.value')}
          value={result.valueText}
          onChangeText={(valueText) => onChange({ ...result, valueText })}
          inputMode="decimal"
          autoFocus={result.nameText !== '' && result.valueText === ''}
          error={valueProps.error}
          isErrorTextHidden
          style={pairedStyle}
          ref={(handle) => {
            valueRef.current = handle;
            valueProps.ref(handle);
          }}
        />
        <TextField
          label={t('measurements.form.unit')}
          value={result.unit}
          onChangeText={(unit) => onChange({ ...result, unit })}
          autoCapitalize="none"
          autoCorrect={false}
          isErrorTextHidden
          style={pairedStyle}
          {...unitProps}
        />
      </FieldPair>
      <FieldError message={valueProps.error} />
      <FieldError message={unitProps.error} />
      {result.nameText !== '' && (
        <View style={styles.chipLine}>
          <View style={styles.chips}>
            {COMPARATORS.map(({ sign, labelKey }) => (
              <Chip
                key={sign}
                label={sign}
                accessibilityLabel={t(`measurements.form.${labelKey}`)}
                isSelected={result.valueText.startsWith(sign)}
                onPress={() =>
                  onChange({ ...result, valueText: toggleComparator(result.valueText, sign) })
                }
              />
            ))}
            {/* None of the presets can be negative. */}
            {result.presetKey === null && (
              <Chip
                label="−"
                accessibilityLabel={t('measurements.form.negative')}
                isSelected={hasMinusSign(result.valueText)}
                onPress={() =>
                  onChange({ ...result, valueText: toggleMinusSign(result.valueText) })
                }
              />
            )}
          </View>
          <View style={styles.chips}>
            {units.map((unit) => (
              <Chip
                key={unit}
                label={unit}
                isSelected={unit === result.unit}
                onPress={() => onChange({ ...result, unit })}
              />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  nameLine: { flexDirection: 'row', gap: SPACING.xs },
  name: { flex: 1 },
  removeButton: { marginTop: SPACING.sm },
  chipLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.xs },
});
