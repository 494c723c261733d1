import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/content/Icon';
import { RadioRow } from '../../../components/rows/RadioRow';
import { describeRow, RowContent } from '../../../components/rows/RowContent';
import { Touchable } from '../../../components/controls/Touchable';
import { useAnswerText } from '../../../components/slotQuestion/useAnswerText';
import { getSlotDate } from '../../../domain/schedules/slots';
import type { SlotSelection } from '../../../domain/schedules/slotSelection';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { UpdateLogDraft } from '../useLogDraft';

type CountsForRowProps = { selection: SlotSelection; onChange: UpdateLogDraft };

export const CountsForRow = memo(function CountsForRow({ selection, onChange }: CountsForRowProps) {
  const { answers, selectedAnswer, selectedSlot } = selection;
  const { t, formatRelativeDate } = useFormatter();
  const getAnswerText = useAnswerText();
  const styles = useStyles();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);

  function formatValue(): string {
    if (selectedAnswer) return getAnswerText(selectedAnswer).label;
    if (selectedSlot) return formatRelativeDate(getSlotDate(selectedSlot.slotKey), today);
    return t('logForm.countsFor.undecided');
  }

  const row = { icon: CalendarCheck, label: t('logForm.countsFor.label'), value: formatValue() };
  return (
    <View>
      <Touchable
        aria-label={describeRow(row)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          {...row}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronRight} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && (
        <View role="radiogroup" aria-label={row.label} style={styles.choices}>
          {answers.map((answer) => {
            const { label, nextReminder, effect } = getAnswerText(answer);
            return (
              <RadioRow
                key={answer.id}
                label={label}
                caption={[nextReminder, effect].filter(Boolean).join('\n')}
                isSelected={answer === selectedAnswer}
                onPress={() => onChange({ answerId: answer.id })}
              />
            );
          })}
        </View>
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
}));
