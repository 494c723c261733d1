import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { ImportPlan } from '../../../domain/import/planImport';
import { getLogDate, getLogTime } from '../../../domain/logs/logTimeZone';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { findById } from '../../../store/recordLists';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/format/joinDetails';

const SHOWN_LOG_COUNT = 2;

/** Shows dates and times as the file has them, in each entry's own zone. */
export function FirstEntries({ records }: Pick<ImportPlan, 'records'>) {
  const { t, timeZone, formatAmount, formatDate, formatSiteName, formatTime, formatCompoundName } =
    useFormatter();
  const compounds = useAppState((state) => state.compounds).concat(records.compounds);
  const sites = useAppState((state) => state.sites).concat(records.sites);
  const [firstLog] = records.logs;
  if (!firstLog) return null;
  const hasSeveralCompounds = records.logs.some(
    ({ compoundId }) => compoundId !== firstLog.compoundId,
  );

  return (
    <>
      <SectionLabel label={t('import.preview.firstEntries')} />
      <RowGroup>
        {records.logs.slice(0, SHOWN_LOG_COUNT).map((log) => {
          const compound = findById(compounds, log.compoundId);
          const time = getLogTime(log, timeZone);
          return (
            <View key={log.id} accessible style={styles.row}>
              <RoutineTile compound={compound} size="small" />
              <View style={styles.texts}>
                <AppText weight="semibold">
                  {upperFirst(formatDate(getLogDate(log, timeZone), 'full'))}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {joinDetails([
                    hasSeveralCompounds && formatCompoundName(compound),
                    formatAmount(log),
                    log.siteId && formatSiteName(findById(sites, log.siteId)),
                  ])}
                </AppText>
              </View>
              {log.isTimeKnown && (
                <AppText variant="caption" color="textSecondary" isTabular>
                  {formatTime(time)}
                </AppText>
              )}
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
