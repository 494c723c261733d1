import type { TimingPattern } from '../../domain/schedules/timingDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { OptionGrid } from '../controls/OptionGrid';

const COMMON_PATTERNS: TimingPattern[] = ['weekly', 'twiceWeekly', 'every3_5', 'daily', 'custom'];
const FURTHER_PATTERNS: TimingPattern[] = ['long', 'weekdays', 'cycle', 'once', 'asNeeded'];

type PatternFieldProps = {
  pattern: TimingPattern;
  onChange(pattern: TimingPattern): void;
  allowsAsNeeded: boolean;
  isExpanded: boolean;
  onToggleExpanded(): void;
};

/** The selected pattern stays visible while the further options are collapsed. */
export function PatternField({
  pattern,
  onChange,
  allowsAsNeeded,
  isExpanded,
  onToggleExpanded,
}: PatternFieldProps) {
  const { t, formatNumber } = useFormatter();
  const labels: Record<TimingPattern, string> = {
    weekly: t('format.frequency.weekly'),
    twiceWeekly: t('format.frequency.twiceWeekly'),
    every3_5: t('format.frequency.everyDays', { days: formatNumber(3.5) }),
    daily: t('format.frequency.daily'),
    custom: t('routines.timing.custom'),
    long: t('routines.timing.long'),
    once: t('format.frequency.once'),
    weekdays: t('routines.timing.weekdays'),
    cycle: t('routines.timing.cycle'),
    asNeeded: t('format.frequency.asNeeded'),
  };
  const furtherPatterns = FURTHER_PATTERNS.filter(
    (value) => value === pattern || (isExpanded && (allowsAsNeeded || value !== 'asNeeded')),
  );

  return (
    <OptionGrid
      accessibilityLabel={t('routines.timing.frequency')}
      options={[...COMMON_PATTERNS, ...furtherPatterns].map((value) => ({
        value,
        label: labels[value],
      }))}
      value={pattern}
      onChange={onChange}
      disclosure={{
        label: t(isExpanded ? 'routines.timing.fewerOptions' : 'routines.timing.moreOptions'),
        isExpanded,
        onPress: onToggleExpanded,
      }}
    />
  );
}
