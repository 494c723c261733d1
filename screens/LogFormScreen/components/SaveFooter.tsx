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

type SaveFooterProps = {
  compound: Compound;
  editedLog: InjectionLog | null;
  selection: SlotSelection;
  /** Returns null after it has shown the first invalid field. */
  validateDraft(slot: SlotReference | null): InjectionLogInput | null;
  allowLeaving(): void;
};

/** Holds the state of the save, so that starting one renders no field. */
export function SaveFooter({
  compound,
  editedLog,
  selection,
  validateDraft,
  allowLeaving,
}: SaveFooterProps) {
  const { t, formatCompoundName } = useFormatter();
  const { saveLog, isBusy, errorMessage } = useSaveLog(editedLog, allowLeaving);
  // A copy, so that a minute tick cannot rearrange the buttons under the user's finger.
  const [askedAnswers, setAskedAnswers] = useState<SlotAnswer[] | null>(null);

  function handleSave() {
    const input = validateDraft(selection.selectedSlot);
    if (!input) return;
    if (selection.questionAnswers) setAskedAnswers(selection.questionAnswers);
    else void saveLog(input, selection.selectedAnswer?.restart);
  }

  function handleAnswer(answer: SlotAnswer) {
    setAskedAnswers(null);
    const input = validateDraft(getAnswerSlot(answer));
    if (input) void saveLog(input, answer.restart);
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <Button label={t('ui.save')} isBusy={isBusy} onPress={handleSave} />
      {askedAnswers && (
        <SlotQuestionSheet
          compoundName={formatCompoundName(compound)}
          answers={askedAnswers}
          onAnswer={handleAnswer}
          onClose={() => setAskedAnswers(null)}
        />
      )}
    </>
  );
}
