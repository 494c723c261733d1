import { MAX_UNIT_LENGTH } from '../../constants/limits';
import type { Measurement, MeasurementInput, MeasurementPresetKey } from '../../types/measurement';
import type { DecimalSeparator } from '../input/decimal';
import { type FieldResult, parseName, parseText } from '../input/fieldValidation';
import { formatMeasurementValue, parseMeasurementValue } from './measurementValue';
import { parseTimeDraft, type TimeDraft } from './timeDraft';

export type ResultDraft = {
  id: string;
  /** Set while `nameText` is the name of a preset. */
  presetKey: MeasurementPresetKey | null;
  nameText: string;
  valueText: string;
  unit: string;
};

/** The results of one blood draw share its time. */
export type MeasurementDraft = { results: ResultDraft[]; time: TimeDraft };

type ParseContext = { separator: DecimalSeparator; nowMs: number; timeZone: string };

export const createResultDraft = (id: string): ResultDraft => ({
  id,
  presetKey: null,
  nameText: '',
  valueText: '',
  unit: '',
});

export const toResultDraft = (
  measurement: Measurement,
  nameText: string,
  separator: DecimalSeparator,
): ResultDraft => ({
  id: measurement.id,
  presetKey: measurement.presetKey,
  nameText,
  valueText: formatMeasurementValue(measurement, separator),
  unit: measurement.unit,
});

/** Puts `comparator` in place of the one that starts `valueText`, or removes it if it is there. */
export const toggleComparator = (valueText: string, comparator: '<' | '>'): string =>
  (valueText.startsWith(comparator) ? '' : comparator) + valueText.replace(/^\s*[<>≤≥]=?/, '');

export const hasMinusSign = (valueText: string): boolean => /[-−]/.test(valueText);

/** Adds a minus sign after the comparator, if any, or removes the one that is there. */
export const toggleMinusSign = (valueText: string): string =>
  hasMinusSign(valueText)
    ? valueText.replace(/[-−]/, '')
    : valueText.replace(/^\s*([<>≤≥]=?)?\s*/, '$1-');

export const getResultFieldName = (resultId: string, field: 'name' | 'value' | 'unit'): string =>
  `${resultId}/${field}`;

const isBlank = ({ nameText, valueText, unit }: ResultDraft): boolean =>
  (nameText + valueText + unit).trim() === '';

/** A value of the user's own name, such as a score, may have no unit. */
const parseUnit = ({ presetKey, unit }: ResultDraft): FieldResult<string> =>
  presetKey && unit.trim() === ''
    ? { ok: false, errorCode: 'unitRequired' }
    : parseText(unit, MAX_UNIT_LENGTH);

/** A blank result is left out, unless all are blank. */
export function parseMeasurementDraft(draft: MeasurementDraft, context: ParseContext) {
  const filledResults = draft.results.filter((result) => !isBlank(result));
  const results = filledResults.length > 0 ? filledResults : draft.results.slice(0, 1);
  const time = parseTimeDraft(draft.time, context);
  const fields: Partial<Record<string, FieldResult<unknown>>> = {};
  const inputs: MeasurementInput[] = [];

  for (const result of results) {
    const { id, presetKey } = result;
    const name = parseName(result.nameText);
    const value = parseMeasurementValue(result.valueText, context.separator);
    const unit = parseUnit(result);
    fields[getResultFieldName(id, 'name')] = name;
    fields[getResultFieldName(id, 'value')] = value;
    fields[getResultFieldName(id, 'unit')] = unit;
    if (name.ok && value.ok && unit.ok && time.ok) {
      const naming = { presetKey, name: presetKey ? '' : name.value, unit: unit.value };
      inputs.push({ id, ...naming, ...value.value, ...time.value });
    }
  }
  fields.time = time;
  return { fields, input: inputs.length === results.length ? inputs : null };
}
