import { useNavigation } from '@react-navigation/native';

import type { CardQuestion } from '../../domain/history/today';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

type QuestionContent = {
  title: string;
  message: string;
  answers: { label: string; onPress(): void }[];
};

export function useCardQuestion(question: CardQuestion): QuestionContent {
  const { t, formatRelativeDateTime } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();

  switch (question.type) {
    case 'futureLog': {
      const { id: logId, takenAt } = question.log;
      const when = formatRelativeDateTime(Date.parse(takenAt), today, { isInline: true });
      return {
        title: t('today.futureLog.title'),
        message: t('today.futureLog.message', { when }),
        answers: [
          {
            label: t('today.futureLog.redate'),
            onPress: () => navigation.navigate('LogForm', { logId, opensTimePicker: true }),
          },
        ],
      };
    }
  }
}
