import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SlotAnswer } from '../../domain/schedules/slotSelection';
import { RADIUS, SPACING } from '../../theme/metrics';
import { joinSpokenDetails } from '../../utils/format/joinDetails';
import { AppText } from '../content/AppText';
import { IconTile } from '../content/IconTile';
import { Touchable } from '../controls/Touchable';
import { Sheet } from '../overlays/Sheet';
import { useAnswerText } from './useAnswerText';

type SlotQuestionSheetProps = {
  compoundName: string;
  answers: SlotAnswer[];
  /** Another log's question follows, so this answer saves nothing yet. */
  hasFurtherQuestion: boolean;
  onAnswer(answer: SlotAnswer): void;
  onClose(): void;
};

function getIcon({ slot, restart }: SlotAnswer) {
  if (restart) return RotateCcw;
  return slot ? CalendarCheck : Plus;
}

/** Asks what one log counts for. No answer stands out, because the app advises nothing. */
export function SlotQuestionSheet({
  compoundName,
  answers,
  hasFurtherQuestion,
  onAnswer,
  onClose,
}: SlotQuestionSheetProps) {
  const { t } = useTranslation();
  const getAnswerText = useAnswerText();
  return (
    <Sheet isOpen onClose={onClose} title={t('logForm.countsFor.question')}>
      <AppText color="textSecondary" style={styles.subtitle}>
        {hasFurtherQuestion
          ? compoundName
          : t('logForm.countsFor.questionHint', { name: compoundName })}
      </AppText>
      <View style={styles.answers}>
        {answers.map((answer) => {
          const { label, nextReminder, effect } = getAnswerText(answer);
          return (
            <Touchable
              key={answer.id}
              aria-label={joinSpokenDetails([label, nextReminder, effect])}
              onPress={() => onAnswer(answer)}
              fill="panel"
              style={styles.answer}
            >
              <IconTile icon={getIcon(answer)} tone="primary" size="small" />
              <View style={styles.texts}>
                <AppText variant="cardTitle">{label}</AppText>
                <AppText variant="caption" weight="medium">
                  {nextReminder}
                </AppText>
                {effect && (
                  <AppText variant="caption" color="textSecondary">
                    {effect}
                  </AppText>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -SPACING.lg, paddingHorizontal: SPACING.xs },
  answers: { gap: SPACING.sm },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
