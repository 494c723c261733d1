import { useTranslation } from 'react-i18next';

import { SUGGESTED_HORMONE_KEYS } from '../../constants/presets';
import { ChipGroup } from '../controls/ChipGroup';

type HormoneSuggestionsProps = { name: string; onSelect(name: string): void };

/** The common names that contain the typed `name`. Each is stored as if it had been typed. */
export function HormoneSuggestions({ name, onSelect }: HormoneSuggestionsProps) {
  const { t } = useTranslation();
  const suggestions = SUGGESTED_HORMONE_KEYS.map((key) => t(`routines.suggestedHormone.${key}`));
  const query = name.trim().toLowerCase();
  // A chosen name keeps the others in view, so that a wrong tap takes one more to correct.
  const matches = suggestions.some((suggestion) => suggestion === name)
    ? suggestions
    : suggestions.filter((suggestion) => suggestion.toLowerCase().includes(query));
  if (matches.length === 0) return null;
  return (
    <ChipGroup
      accessibilityLabel={t('routines.compound.commonNames')}
      options={matches.map((value) => ({ value, label: value }))}
      value={name}
      onChange={onSelect}
    />
  );
}
