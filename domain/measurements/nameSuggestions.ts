import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';

import { MEASUREMENT_PRESET_KEYS, MEASUREMENT_UNITS } from '../../constants/measurementPresets';
import type { MeasurementName, MeasurementPresetKey } from '../../types/measurement';
import { normalizeName } from '../input/fieldValidation';
import type { ResultDraft } from './measurementDraft';
import type { MeasurementSeries } from './measurementSeries';

export type NameSuggestion = {
  label: string;
  presetKey: MeasurementPresetKey | null;
  units: string[];
  /** The unit last used with the name, or its only one. Empty where the user has to choose. */
  defaultUnit: string;
};

/** The names already in use, the latest first, and then the other presets. */
export function listNameSuggestions(
  seriesList: MeasurementSeries[],
  formatName: (name: MeasurementName) => string,
): NameSuggestion[] {
  const getKey = (name: MeasurementName) => normalizeName(formatName(name));
  const latestResults = seriesList.map(({ latest }) => latest);
  const resultsByName = groupBy(latestResults, getKey);
  const presets = MEASUREMENT_PRESET_KEYS.map((presetKey) => ({ presetKey, name: '' }));
  return uniqBy([...latestResults, ...presets], getKey).map((name) => {
    const usedUnits = (resultsByName[getKey(name)] ?? []).map(({ unit }) => unit);
    const presetUnits = name.presetKey ? MEASUREMENT_UNITS[name.presetKey] : [];
    const units = uniqBy([...usedUnits, ...presetUnits], normalizeName).filter(Boolean);
    const defaultUnit = usedUnits[0] ?? (units.length === 1 ? units[0] : undefined) ?? '';
    return { label: formatName(name), presetKey: name.presetKey, units, defaultUnit };
  });
}

export const findNameSuggestion = (suggestions: NameSuggestion[], nameText: string) =>
  suggestions.find(({ label }) => normalizeName(label) === normalizeName(nameText));

/** A suggested name brings its unit, unless a value has already been entered in another. */
export function renameResult(
  result: ResultDraft,
  nameText: string,
  suggestions: NameSuggestion[],
): ResultDraft {
  const suggestion = findNameSuggestion(suggestions, nameText);
  const keepsUnit = !suggestion || (result.valueText !== '' && result.unit !== '');
  return {
    ...result,
    nameText,
    presetKey: suggestion?.presetKey ?? null,
    unit: keepsUnit ? result.unit : suggestion.defaultUnit,
  };
}
