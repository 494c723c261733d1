import { useState } from 'react';

import { Button } from '../../../components/controls/Button';
import { FieldError } from '../../../components/fields/FieldError';
import { SlotQuestionSheet } from '../../../components/slotQuestion/SlotQuestionSheet';
import {
  getAnswerSlot,
  type SlotAnswer,
  type SlotSelection,
} from '../../../domain/schedules/slotSelection';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';
import type { InjectionLog, InjectionLogInput } from '../../../types/injectionLog';
import type { SlotReference } from '../../../types/slot';
import { useSaveLog } from '../useSaveLog';

/** A log whose fields are valid. Its slot may still have to be asked for. */
export type ValidLog = {
  compound: Compound;
  selection: SlotSelection;
  createInput(slot: SlotReference | null): InjectionLogInput;
};

type SaveFooterProps = {
  editedLog: InjectionLog | null;
  savedMessage: string;
  /** Returns null after it has shown the first invalid field. */
  validateForm(): ValidLog[] | null;
  allowLeaving(): void;
};

const hasQuestion = ({ selection }: ValidLog) => selection.questionAnswers !== null;

const applyAnswer = (log: ValidLog, answer: SlotAnswer): ValidLog => ({
  ...log,
  selection: {
    ...log.selection,
    selectedAnswer: answer,
    selectedSlot: getAnswerSlot(answer),
    questionAnswers: null,
  },
});

/**
 * Asks each log's question in turn, and saves after the last answer. It holds the state of the
 * save, so that starting one renders no field.
 */
export function SaveFooter({
  editedLog,
  savedMessage,
  validateForm,
  allowLeaving,
}: SaveFooterProps) {
  const { t, formatCompoundName } = useFormatter();
  const { saveLogs, isBusy, errorMessage } = useSaveLog(editedLog, allowLeaving);
  // A copy, so that a minute tick cannot rearrange the buttons under the user's finger.
  const [waitingLogs, setWaitingLogs] = useState<ValidLog[]>([]);
  const [askedLog, ...laterAskedLogs] = waitingLogs.filter(hasQuestion);

  function askOrSave(logs: ValidLog[] | null) {
    if (!logs) return;
    if (logs.some(hasQuestion)) return setWaitingLogs(logs);
    setWaitingLogs([]);
    const saves = logs.map(({ selection, createInput }) => ({
      input: createInput(selection.selectedSlot),
      restart: selection.selectedAnswer?.restart,
    }));
    void saveLogs(saves, savedMessage);
  }

  const handleAnswer = (answer: SlotAnswer) =>
    askOrSave(waitingLogs.map((log) => (log === askedLog ? applyAnswer(log, answer) : log)));

  return (
    <>
      <FieldError message={errorMessage} />
      <Button label={t('ui.save')} isBusy={isBusy} onPress={() => askOrSave(validateForm())} />
      {askedLog?.selection.questionAnswers && (
        <SlotQuestionSheet
          key={askedLog.compound.id}
          compoundName={formatCompoundName(askedLog.compound)}
          answers={askedLog.selection.questionAnswers}
          hasFurtherQuestion={laterAskedLogs.length > 0}
          onAnswer={handleAnswer}
          onClose={() => setWaitingLogs([])}
        />
      )}
    </>
  );
}
