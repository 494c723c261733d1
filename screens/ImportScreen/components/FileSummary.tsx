import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { IconHeading } from '../../../components/content/IconHeading';
import { Card } from '../../../components/layout/Card';
import { isUnreadable } from '../../../domain/import/importRow';
import type { ImportPlan } from '../../../domain/import/planImport';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { describePeriod, describeRecords } from '../importText';

export function FileSummary({ fileName, plan }: { fileName: string; plan: ImportPlan }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { period, presentCount } = plan;
  const { logs, measurements, notes } = plan.records;
  const unreadableCount = plan.omittedRows.filter(isUnreadable).length;
  const items = describeRecords({ measurements, notes }, formatter);

  return (
    <Card style={styles.card}>
      <IconHeading
        icon={FileSpreadsheet}
        title={fileName}
        caption={describePeriod(period, formatter)}
      />
      <View style={styles.counts}>
        <Count count={logs.length} label={t('import.preview.new', { count: logs.length })} />
        <Count count={presentCount} label={t('import.preview.present')} />
        <Count
          count={unreadableCount}
          label={t('import.preview.unreadable')}
          isWarning={unreadableCount > 0}
        />
      </View>
      {items !== '' && (
        <AppText color="textSecondary">{t('import.preview.also', { items })}</AppText>
      )}
    </Card>
  );
}

function Count({ count, label, isWarning }: { count: number; label: string; isWarning?: boolean }) {
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.count}>
      <AppText variant="title" color={isWarning ? 'warning' : 'text'} isTabular>
        {count}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  count: { flexGrow: 1 },
});
