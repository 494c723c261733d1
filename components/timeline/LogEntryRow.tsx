import { useNavigation } from '@react-navigation/native';

import type { LogEntry } from '../../domain/history/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useDeleteLog } from '../../hooks/useDeleteLog';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import { bindUnits } from '../../utils/format/bindUnits';
import { joinDetails } from '../../utils/format/joinDetails';
import { describeLogTimeZone } from '../../utils/format/logZoneText';
import { AppText } from '../content/AppText';
import { RoutineTile } from '../routine/RoutineTile';
import { EntryDetail, EntryRow } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';

export function LogEntryRow({ entry }: { entry: LogEntry }) {
  const { log } = entry;
  const formatter = useFormatter();
  const { t, formatAmount, formatConcentration, formatSiteName, formatVolume } = formatter;
  const navigation = useNavigation();
  const deleteLog = useDeleteLog();
  const compound = useAppState(({ compounds }) => findById(compounds, log.compoundId));
  const site = useAppState(({ sites }) => findById(sites, log.siteId));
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
  const siteName = log.siteId === null ? '' : formatSiteName(site);
  const amount = formatAmount(log);
  const zoneNote = describeLogTimeZone(log, formatter);
  const volume =
    log.volumeMl === null || log.concentrationMgPerMl === null
      ? ''
      : t('history.entry.volume', {
          volume: formatVolume(log.volumeMl),
          concentration: formatConcentration(log.concentrationMgPerMl),
        });
  const details = joinDetails([
    log.volumeMl !== null && bindUnits(`${formatVolume(log.volumeMl)} ml`),
    siteName,
  ]);

  return (
    <SwipeToDelete itemId={log.id} onDelete={() => deleteLog(log)}>
      <EntryRow
        tile={<RoutineTile compound={compound} size="small" />}
        title={formatter.formatCompoundName(compound)}
        instantMs={log.isTimeKnown ? entry.instantMs : null}
        badge={isUnscheduled ? t('history.entry.extra') : undefined}
        spokenStatus={t('ui.dayStatus.logged')}
        spokenDetails={[amount, volume, siteName, zoneNote, log.note]}
        onPress={() => navigation.navigate('LogForm', { logId: log.id })}
        accessibilityActions={[{ name: 'delete', label: t('ui.delete') }]}
        onAccessibilityAction={() => void deleteLog(log)}
      >
        <AppText variant="caption" color="textSecondary">
          <AppText variant="caption" isVerbatim>
            {amount}
          </AppText>
          {details ? ` · ${details}` : null}
        </AppText>
        <EntryDetail text={zoneNote} />
        <EntryDetail text={log.note} color="text" />
      </EntryRow>
    </SwipeToDelete>
  );
}
