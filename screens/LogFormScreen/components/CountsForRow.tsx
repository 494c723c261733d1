import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { RadioRow } from '../../../components/rows/RadioRow';
import { describeRow, RowContent } from '../../../components/rows/RowContent';
import { Touchable } from '../../../components/controls/Touchable';
import { getSlotDate, getSlotId, toSlotReference } from '../../../domain/schedules/slots';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Slot } from '../../../types/slot';
import type { UpdateLogDraft } from '../useLogDraft';
import type { SlotSelection } from '../useSlotSelection';

type CountsForRowProps = { selection: SlotSelection; onChange: UpdateLogDraft };

export const CountsForRow = memo(function CountsForRow({ selection, onChange }: CountsForRowProps) {
  const { choices, selectedSlot, selectedReference, newlyMissedSlot, isAmbiguous } = selection;
  const { t, formatRelativeDate, formatRelativeDateTime } = useFormatter();
  const styles = useStyles();
  const today = useToday();
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const isExpanded = isAmbiguous || isToggledOpen;
  const formatInline = (slot: Slot) =>
    formatRelativeDateTime(slot.dueAtMs, today, { isInline: true });

  function formatValue(): string {
    if (selectedSlot) return formatRelativeDateTime(selectedSlot.dueAtMs, today);
    if (selectedReference) return formatRelativeDate(getSlotDate(selectedReference.slotKey), today);
    return t('logForm.countsFor.extra');
  }

  const row = { icon: CalendarCheck, label: t('logForm.countsFor.label'), value: formatValue() };
  return (
    <View>
      {isAmbiguous ? (
        <RowContent icon={row.icon} label={row.label} />
      ) : (
        <Touchable
          aria-label={describeRow(row)}
          aria-expanded={isExpanded}
          onPress={() => setIsToggledOpen(!isToggledOpen)}
        >
          <RowContent
            {...row}
            trailing={<Icon icon={isExpanded ? ChevronUp : ChevronRight} color="textSecondary" />}
          />
        </Touchable>
      )}
      {isExpanded && (
        <View role="radiogroup" aria-label={row.label} style={styles.choices}>
          {choices.map(({ slot, status, isSelected, nextSlot }) => (
            <RadioRow
              key={getSlotId(toSlotReference(slot))}
              label={formatRelativeDateTime(slot.dueAtMs, today)}
              value={t(`ui.dayStatus.${status}`)}
              caption={
                nextSlot
                  ? t('logForm.countsFor.nextReminder', { when: formatInline(nextSlot) })
                  : undefined
              }
              isSelected={isSelected}
              onPress={() => onChange({ chosenSlot: toSlotReference(slot) })}
            />
          ))}
          {selection.allowsUnscheduled && (
            <RadioRow
              label={t('logForm.countsFor.extra')}
              caption={t('logForm.countsFor.extraCaption')}
              isSelected={selectedReference === null}
              onPress={() => onChange({ chosenSlot: null })}
            />
          )}
        </View>
      )}
      {newlyMissedSlot && (
        <AppText
          role="alert"
          variant="caption"
          weight="medium"
          color="warning"
          style={styles.notice}
        >
          {t('logForm.countsFor.marksMissed', { when: formatInline(newlyMissedSlot) })}
        </AppText>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  choices: {
    overflow: 'hidden',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.panel,
  },
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
