import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { RadioRowGroup } from '../../../components/rows/RadioRowGroup';
import { Sheet, SHEET_ROWS_STYLE } from '../../../components/overlays/Sheet';
import { Touchable } from '../../../components/controls/Touchable';
import { findPlannedAmount } from '../../../domain/compounds/plannedAmounts';
import { findLatestLog, type LogIndex } from '../../../domain/logs/logIndex';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { findById } from '../../../store/recordLists';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import type { LocalDate } from '../../../types/fields';
import { joinDetails, joinSpokenDetails } from '../../../utils/format/joinDetails';

type CompoundHeaderProps = {
  compound: Compound;
  otherLogs: LogIndex;
  isNewLog: boolean;
  planDate: LocalDate;
  onChange(compound: Compound): void;
};

export const CompoundHeader = memo(function CompoundHeader({
  compound,
  otherLogs,
  isNewLog,
  planDate,
  onChange,
}: CompoundHeaderProps) {
  const { t, formatCompoundName, formatPlannedAmount, formatRecordTime } = useFormatter();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const options = useAppState((state) => state.compounds).filter(
    ({ id, archivedAt }) => !archivedAt || id === compound.id,
  );

  function formatLastLogged({ id }: Compound): string {
    const log = findLatestLog(otherLogs.byCompoundId, id);
    if (!log) return t('logForm.compound.neverLogged');
    const when = formatRecordTime(log, today, { isInline: true });
    return t('logForm.compound.lastLogged', { when });
  }

  function formatCaption(): string | null {
    const amount = formatPlannedAmount(findPlannedAmount(compound, planDate));
    if (!isNewLog) return amount && t('logForm.compound.planAlone', { amount });
    const plan = amount && t('logForm.compound.plan', { amount });
    return joinDetails([formatLastLogged(compound), plan]);
  }

  function chooseCompound(compoundId: string) {
    setIsPicking(false);
    const option = findById(options, compoundId);
    if (option && option.id !== compound.id) onChange(option);
  }

  const name = formatCompoundName(compound);
  const caption = formatCaption();
  const texts = (
    <View style={styles.texts}>
      <AppText variant="cardTitle">{name}</AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
  if (!isNewLog || options.length < 2) return <View style={styles.line}>{texts}</View>;

  return (
    <>
      <Touchable
        aria-label={joinSpokenDetails([t('logForm.compound.label'), name, caption])}
        onPress={() => setIsPicking(true)}
        style={[styles.line, styles.button]}
      >
        {texts}
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('logForm.compound.label')}
      >
        <View style={SHEET_ROWS_STYLE}>
          <RadioRowGroup
            accessibilityLabel={t('logForm.compound.label')}
            options={options.map((option) => ({
              value: option.id,
              label: formatCompoundName(option),
              caption: formatLastLogged(option),
            }))}
            value={compound.id}
            onChange={chooseCompound}
          />
        </View>
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: {
    minHeight: SIZES.touchTarget,
    margin: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  texts: { flex: 1 },
});
