import { MEASUREMENT_UNITS } from '../../../constants/measurementPresets';
import { parseMeasurementValue } from '../../measurements/measurementValue';
import type { MeasurementRow } from '../importRow';
import { toNameKey, type Vocabulary } from '../vocabulary';
import { type FileSeparator, parseWithSeparator } from './amountCell';

/** A second number would be part of the value, as in "12 st 4". */
const VALUE_AND_UNIT_PATTERN = /^([^\p{L}%]*)([^\d\s]*)$/u;

const toUnit = (text: string): string => text.replace(/^lbs$/i, 'lb');
const toUnitKey = (text: string): string => toUnit(text).normalize('NFKC').toLowerCase();

const UNIT_KEYS = Object.values(MEASUREMENT_UNITS).flat().map(toUnitKey);

export const isMeasurementUnit = (text: string): boolean => UNIT_KEYS.includes(toUnitKey(text));

/** Reads "212", "<5" or "80,5 kg". A unit in the cell replaces that of `column`. */
export function parseMeasurementCell(
  text: string,
  column: { name: string; unit: string },
  separator: FileSeparator,
  vocabulary: Vocabulary,
): MeasurementRow['fields'] | null {
  const [, valueText = '', ownUnit] = VALUE_AND_UNIT_PATTERN.exec(text) ?? [];
  const value = parseWithSeparator(parseMeasurementValue, valueText, ownUnit ? null : separator);
  if (value === null) return null;
  const presetKey = vocabulary.measurements.get(toNameKey(column.name)) ?? null;
  const name = presetKey ? '' : column.name;
  return { presetKey, name, ...value, unit: toUnit(ownUnit || column.unit) };
}
