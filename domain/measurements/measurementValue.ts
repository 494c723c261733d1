import type { MeasurementValue } from '../../types/measurement';
import { type DecimalSeparator, formatDecimal, parseNonNegativeDecimal } from '../input/decimal';
import type { FieldResult } from '../input/fieldValidation';

const COMPARATORS: Record<string, MeasurementValue['comparator']> = {
  '<': '<',
  '>': '>',
  '<=': '≤',
  '>=': '≥',
  '≤': '≤',
  '≥': '≥',
};
const VALUE_PATTERN = /^\s*([<>]=?|[≤≥])?\s*([-−])?([^]*)$/;

/** Reads `82,4`, `<5` or `> 1500`. A value can be negative, as a bone density score is. */
export function parseMeasurementValue(
  text: string,
  separator: DecimalSeparator,
): FieldResult<MeasurementValue> {
  const [, comparatorText = '', minusSign, numberText = ''] = VALUE_PATTERN.exec(text) ?? [];
  const number = parseNonNegativeDecimal(numberText, separator);
  if (!number.ok) return number;
  const value = minusSign && number.value > 0 ? -number.value : number.value;
  return { ok: true, value: { comparator: COMPARATORS[comparatorText] ?? null, value } };
}

/** The text that `parseMeasurementValue` reads back. */
export const formatMeasurementValue = (
  { comparator, value }: MeasurementValue,
  separator: DecimalSeparator,
): string => (comparator ?? '') + formatDecimal(value, separator);
