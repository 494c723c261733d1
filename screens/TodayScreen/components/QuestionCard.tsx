import isEqual from 'lodash/isEqual';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import type { CardQuestion, CompoundSummary, DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { useCardQuestion } from '../useCardQuestion';
import { CardEyebrow, CardMenuButton } from './CardHeader';

type QuestionCardProps = {
  item: DueItem | CompoundSummary;
  question: CardQuestion;
  /** The planned time of `item`. Null for a compound without a schedule. */
  timing: string | null;
  onLog(item: DueItem | CompoundSummary): void;
  onOpenMenu(item: DueItem): void;
};

/** Replaces a routine's card while its records leave in doubt whether it has been injected. */
export const QuestionCard = memo(function QuestionCard({
  item,
  question,
  timing,
  onLog,
  onOpenMenu,
}: QuestionCardProps) {
  const { t, formatCompoundName } = useFormatter();
  const { title, message, answers } = useCardQuestion(question);
  const name = formatCompoundName(item.compound);

  return (
    <Card isHero style={styles.card}>
      <View style={styles.texts}>
        <CardEyebrow icon={CircleQuestionMark} color="warning" text={name} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText>{message}</AppText>
        {timing && (
          <AppText variant="caption" color="textSecondary">
            {timing}
          </AppText>
        )}
      </View>
      <View style={styles.buttons}>
        {answers.map(({ label, onPress }, index) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`${label}: ${name}`}
            variant={index === 0 ? 'primary' : 'tinted'}
            onPress={onPress}
          />
        ))}
        {/* Beside "Was this one injected?" it would read as a third answer. */}
        {question.type === 'futureLog' && (
          <Button
            label={t('today.card.logNow')}
            accessibilityLabel={t('today.card.logNowFor', { name })}
            variant="text"
            isCompact
            onPress={() => onLog(item)}
          />
        )}
      </View>
      {'slot' in item && <CardMenuButton name={name} onPress={() => onOpenMenu(item)} />}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  texts: { gap: SPACING.xs },
  buttons: { gap: SPACING.sm },
});
