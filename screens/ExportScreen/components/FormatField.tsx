import ChartLine from 'lucide-react-native/icons/chart-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../../components/rows/RadioRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import type { ExportFormat } from '../../../domain/export/logExport';

const FORMATS = [
  { format: 'csv', icon: FileSpreadsheet },
  { format: 'pdf', icon: FileText },
  { format: 'observationCsv', icon: ChartLine },
] as const;

type FormatFieldProps = {
  value: ExportFormat;
  hasObservations: boolean;
  onChange(format: ExportFormat): void;
};

export function FormatField({ value, hasObservations, onChange }: FormatFieldProps) {
  const { t } = useTranslation();
  const formats = FORMATS.filter(({ format }) => hasObservations || format !== 'observationCsv');
  return (
    <>
      <SectionLabel label={t('export.format')} />
      <View role="radiogroup" aria-label={t('export.format')}>
        <RowGroup>
          {formats.map(({ format, icon }) => (
            <RadioRow
              key={format}
              icon={icon}
              label={t(`export.${format}.label`)}
              caption={t(`export.${format}.caption`)}
              isSelected={format === value}
              onPress={() => onChange(format)}
            />
          ))}
        </RowGroup>
      </View>
    </>
  );
}
