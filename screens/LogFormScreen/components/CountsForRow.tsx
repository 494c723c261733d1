import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioRow } from '../../../components/rows/RadioRow';
import { useAnswerText } from '../../../components/slotQuestion/useAnswerText';
import { getSlotDate } from '../../../domain/schedules/slots';
import type { SlotSelection } from '../../../domain/schedules/slotSelection';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import type { UpdateLogDraft } from '../useLogDraft';
import { ExpandableRow } from './ExpandableRow';

type CountsForRowProps = { selection: SlotSelection; onChange: UpdateLogDraft };

/** Returns the function that words what a log counts for. */
export function useSelectionText() {
  const { t, formatRelativeDate } = useFormatter();
  const getAnswerText = useAnswerText();
  const today = useToday();

  return ({ selectedAnswer, selectedSlot }: SlotSelection): string => {
    if (selectedAnswer) return getAnswerText(selectedAnswer).label;
    if (selectedSlot) return formatRelativeDate(getSlotDate(selectedSlot.slotKey), today);
    return t('logForm.countsFor.undecided');
  };
}

export function CountsForChoices({
  label,
  selection,
  onChange,
}: CountsForRowProps & { label: string }) {
  const getAnswerText = useAnswerText();
  return (
    <View role="radiogroup" aria-label={label}>
      {selection.answers.map((answer) => {
        const { label: answerLabel, nextReminder, effect } = getAnswerText(answer);
        return (
          <RadioRow
            key={answer.id}
            label={answerLabel}
            caption={[nextReminder, effect].filter(Boolean).join('\n')}
            isSelected={answer === selection.selectedAnswer}
            onPress={() => onChange({ answerId: answer.id })}
          />
        );
      })}
    </View>
  );
}

export const CountsForRow = memo(function CountsForRow({ selection, onChange }: CountsForRowProps) {
  const { t } = useTranslation();
  const formatSelection = useSelectionText();
  const label = t('logForm.countsFor.label');
  return (
    <ExpandableRow icon={CalendarCheck} label={label} value={formatSelection(selection)}>
      <CountsForChoices label={label} selection={selection} onChange={onChange} />
    </ExpandableRow>
  );
});
