import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { LogEntry } from '../../domain/history/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useDeleteLog } from '../../hooks/useDeleteLog';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import { SPACING } from '../../theme/metrics';
import { describeLogTimeZone } from '../../utils/format/logZoneText';
import { AppText } from '../content/AppText';
import { EntryCard } from './EntryCard';
import { SwipeToDelete } from './SwipeToDelete';

export function LogEntryCard({ entry }: { entry: LogEntry }) {
  const { log } = entry;
  const formatter = useFormatter();
  const { t, formatAmount, formatConcentration, formatSiteName, formatVolume } = formatter;
  const navigation = useNavigation();
  const deleteLog = useDeleteLog();
  const siteName = useAppState(({ sites }) =>
    log.siteId === null ? '' : formatSiteName(findById(sites, log.siteId)),
  );
  // An "as needed" compound has no slot that a log could be extra to.
  const isUnscheduled = useAppState(
    ({ schedules }) =>
      log.slotKey === null &&
      schedules.some(
        ({ compoundId, createdAt, archivedAt }) =>
          compoundId === log.compoundId &&
          createdAt <= log.takenAt &&
          (archivedAt === null || log.takenAt < archivedAt),
      ),
  );
  const amount = formatAmount(log);
  const zoneNote = describeLogTimeZone(log, formatter);
  const volume =
    log.volumeMl === null || log.concentrationMgPerMl === null
      ? ''
      : t('history.entry.volume', {
          volume: formatVolume(log.volumeMl),
          concentration: formatConcentration(log.concentrationMgPerMl),
        });

  return (
    <SwipeToDelete itemId={log.id} onDelete={() => deleteLog(log)}>
      <EntryCard
        entry={entry}
        badge={isUnscheduled ? t('history.entry.extra') : undefined}
        spokenDetails={[amount, volume, siteName, zoneNote, log.note]}
        onPress={() => navigation.navigate('LogForm', { logId: log.id })}
        accessibilityActions={[{ name: 'delete', label: t('ui.delete') }]}
        onAccessibilityAction={() => void deleteLog(log)}
      >
        <AppText variant="caption" color="textSecondary">
          <AppText variant="caption" weight="semibold" color="primary">
            {amount}
          </AppText>
          {siteName ? ` · ${siteName}` : null}
        </AppText>
        {volume ? (
          <AppText variant="caption" color="textSecondary">
            {volume}
          </AppText>
        ) : null}
        {zoneNote ? (
          <AppText variant="caption" color="textSecondary">
            {zoneNote}
          </AppText>
        ) : null}
        {log.note ? (
          <AppText variant="caption" style={styles.note}>
            {log.note}
          </AppText>
        ) : null}
      </EntryCard>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.xs } });
