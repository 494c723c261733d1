import { toAmountUnit } from '../cells/amountCell';
import { isMeasurementUnit } from '../cells/measurementCell';
import { toNameKey, toWords, type Vocabulary } from '../vocabulary';
import type { ColumnRole } from './columnRoles';

const BRACKETED_UNIT_PATTERN = /^([^([]*)[([]([^)\]]*)[)\]]$/;
/** "Dose mg", "Dose in mg", "dose_mg" or only "mg" */
const TRAILING_UNIT_PATTERN = /^(?:(.*?)(?: in| en| em)?[ _,])?([^ _,]+)$/;
const MAX_HEADER_LENGTH = 200;

export type Header = { name: string; unit: string };

export const isConcentrationUnit = (unit: string): boolean => toNameKey(unit) === 'mgml';

const isAmountUnit = (text: string, { amountUnits }: Vocabulary) =>
  amountUnits.has(toNameKey(text));

export const isUnit = (text: string, vocabulary: Vocabulary): boolean =>
  isAmountUnit(text, vocabulary) || isConcentrationUnit(text) || isMeasurementUnit(text);

export function parseHeader(cellText: string, vocabulary: Vocabulary): Header {
  const text = cellText.slice(0, MAX_HEADER_LENGTH).normalize('NFKC').replace(/\s+/g, ' ');
  const bracketed = BRACKETED_UNIT_PATTERN.exec(text);
  const [, name = '', unit = ''] = bracketed ?? TRAILING_UNIT_PATTERN.exec(text) ?? [];
  return bracketed || isUnit(unit, vocabulary)
    ? { name: name.trim(), unit: toAmountUnit(unit.trim(), vocabulary) }
    : { name: text, unit: '' };
}

/** The role that a header's words and unit suggest. */
export function findHeaderRole({ name, unit }: Header, vocabulary: Vocabulary): ColumnRole {
  const { columnRoles, fillerWords, measurements } = vocabulary;
  if (isConcentrationUnit(unit)) return 'concentration';
  const words = toWords(name).filter((word) => !fillerWords.has(word));
  const role = columnRoles.get(toNameKey(name)) ?? columnRoles.get(words.join(''));
  const hasAmountUnit = isAmountUnit(unit, vocabulary);
  // "Medication (mg)" and "Test (mg)" head amounts, not names.
  const isName = role === 'compound' || role === 'measurementName';
  if (role) return isName && hasAmountUnit ? 'amount' : role;
  if (hasAmountUnit) return words.length === 0 ? 'amount' : 'namedAmount';
  const isMeasurement = measurements.has(toNameKey(name)) || (name && isMeasurementUnit(unit));
  return isMeasurement ? 'measurement' : 'ignored';
}

export const countKnownHeaders = (cells: string[], vocabulary: Vocabulary): number =>
  cells.filter(
    (cell) => cell && findHeaderRole(parseHeader(cell, vocabulary), vocabulary) !== 'ignored',
  ).length;
