import { useNavigation } from '@react-navigation/native';

import type { CardQuestion } from '../../domain/history/today';
import { toSlotReference } from '../../domain/schedules/slots';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';

type QuestionContent = {
  title: string;
  message: string;
  answers: { label: string; onPress(): void }[];
};

export function useCardQuestion(question: CardQuestion): QuestionContent {
  const { t, formatRelativeDateTime } = useFormatter();
  const navigation = useNavigation();
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const today = useToday();
  const hasLostRecords = useAppState((state) => state.snapshotOffer.status === 'available');

  switch (question.type) {
    case 'afterBackup': {
      const slot = toSlotReference(question.slot);
      return {
        title: t('today.injected.title'),
        message: t(hasLostRecords ? 'restore.question.lostMessage' : 'restore.question.message'),
        answers: [
          {
            label: t('today.injected.yes'),
            onPress: () =>
              navigation.navigate('LogForm', { slot, takenAtMs: question.slot.dueAtMs }),
          },
          {
            label: t('restore.question.no'),
            onPress: () => submit(() => actions.confirmUnloggedSlot(slot)),
          },
        ],
      };
    }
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
