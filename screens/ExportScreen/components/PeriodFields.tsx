import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { DateRow } from '../../../components/rows/DateRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import {
  EXPORT_PRESETS,
  type ExportPeriod,
  type ExportPreset,
  movePeriodEnd,
} from '../../../domain/export/logExport';
import { useToday } from '../../../hooks/useToday';

const PERIOD_ENDS = ['firstDate', 'lastDate'] as const;

type PeriodFieldsProps = {
  period: ExportPeriod;
  /** Null once the user has picked a date. */
  preset: ExportPreset | null;
  onChange(choice: ExportPreset | ExportPeriod): void;
};

export function PeriodFields({ period, preset, onChange }: PeriodFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SectionLabel label={t('export.period')} />
      <SegmentedControl
        accessibilityLabel={t('export.period')}
        options={EXPORT_PRESETS.map((value) => ({ value, label: t(`export.preset.${value}`) }))}
        value={preset}
        onChange={onChange}
        isCompact
      />
      <RowGroup>
        {PERIOD_ENDS.map((end) => (
          <DateRow
            key={end}
            label={t(`export.${end}`)}
            value={period[end]}
            maximumDate={today}
            onChange={(date) => onChange(movePeriodEnd(period, end, date))}
          />
        ))}
      </RowGroup>
    </>
  );
}
