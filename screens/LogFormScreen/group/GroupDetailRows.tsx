import uniq from 'lodash/uniq';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { getVialIcon } from '../../../components/routine/routineIcons';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/format/joinDetails';
import { applyPenWording } from '../../../utils/format/penWording';
import { CountsForChoices, useSelectionText } from '../components/CountsForRow';
import { ExpandableRow } from '../components/ExpandableRow';
import { VialRow } from '../components/VialRow';
import type { GroupFormRow } from './useGroupLogForm';

type DetailRowProps = { rows: GroupFormRow[] };

export function GroupCountsForRow({ rows }: DetailRowProps) {
  const { t, formatCompoundName } = useFormatter();
  const formatSelection = useSelectionText();
  const value = joinDetails(uniq(rows.map(({ slotSelection }) => formatSelection(slotSelection))));
  return (
    <ExpandableRow icon={CalendarCheck} label={t('logForm.countsFor.label')} value={value}>
      {rows.map(({ compound, slotSelection, updateDraft }) => {
        const name = formatCompoundName(compound);
        return (
          <Fragment key={compound.id}>
            <AppText variant="label" color={compound.color} style={styles.name}>
              {name}
            </AppText>
            <CountsForChoices label={name} selection={slotSelection} onChange={updateDraft} />
          </Fragment>
        );
      })}
    </ExpandableRow>
  );
}

export function GroupVialsRow({ rows }: DetailRowProps) {
  const container = { isPen: rows.every(({ compound }) => compound.isPen) };
  const formatter = applyPenWording(useFormatter(), container);
  const { t, formatCompoundName, formatList, formatNumber, formatVialRemainder } = formatter;
  const statuses = rows.flatMap(({ vialSelection }) => vialSelection.statusWithoutLog ?? []);

  const formatRemainder = ({ vialSelection: { statusWithoutLog } }: GroupFormRow) =>
    statusWithoutLog ? formatVialRemainder(statusWithoutLog) : t('logForm.vial.none');

  /** "14 and 9 doses left", or one part for each row, in their order. */
  function formatValue(): string {
    if (statuses.length === 0) return t('logGroup.noVials');
    if (statuses.length < rows.length || statuses.some(({ unit }) => unit !== 'doses')) {
      return joinDetails(rows.map(formatRemainder));
    }
    const counts = formatList(statuses.map(({ remainingAmount }) => formatNumber(remainingAmount)));
    return t('logGroup.dosesLeft', { counts });
  }

  return (
    <ExpandableRow icon={getVialIcon(container)} label={t('logGroup.vials')} value={formatValue()}>
      {rows.map(({ compound, vialSelection, updateDraft }) => (
        <VialRow
          key={compound.id}
          label={formatCompoundName(compound)}
          compoundId={compound.id}
          selection={vialSelection}
          onChange={updateDraft}
        />
      ))}
    </ExpandableRow>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
