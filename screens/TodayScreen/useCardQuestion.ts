import { useNavigation } from '@react-navigation/native';

import { hasSlotLog } from '../../domain/backup/snapshot';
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
  const snapshotOffer = useAppState((state) => state.snapshotOffer);

  switch (question.type) {
    case 'afterBackup': {
      const slot = toSlotReference(question.slot);
      // Logging the slot again would double its entry once the snapshot is restored.
      const isInSnapshot =
        snapshotOffer.status === 'available' && hasSlotLog(snapshotOffer.snapshot.backup, slot);
      const reviewAnswer = {
        label: t('safetyCopy.review'),
        onPress: () => navigation.navigate('Backup'),
      };
      const logAnswer = {
        label: t('today.injected.yes'),
        onPress: () => navigation.navigate('LogForm', { slot, takenAtMs: question.slot.dueAtMs }),
      };
      return {
        title: t('today.injected.title'),
        message: t(isInSnapshot ? 'restore.question.lostMessage' : 'restore.question.message'),
        answers: [
          isInSnapshot ? reviewAnswer : logAnswer,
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
