import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { FieldError } from '../../../components/fields/FieldError';
import type { InjectionLog, InjectionLogInput } from '../../../types/injectionLog';
import { useSaveLog } from '../useSaveLog';
import type { SlotSelection } from '../useSlotSelection';
import { SlotSummary } from './SlotNotices';

type SaveFooterProps = {
  editedLog: InjectionLog | null;
  selection: SlotSelection;
  /** Returns null after it has shown the first invalid field. */
  validateDraft(): InjectionLogInput | null;
  allowLeaving(): void;
};

/** Holds the state of the save, so that starting one renders no field. */
export function SaveFooter({ editedLog, selection, validateDraft, allowLeaving }: SaveFooterProps) {
  const { t } = useTranslation();
  const { saveLog, isBusy, errorMessage } = useSaveLog(editedLog, allowLeaving);

  function handleSave() {
    const input = validateDraft();
    if (input) void saveLog(input);
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <SlotSummary selection={selection} />
      <Button label={t('ui.save')} isBusy={isBusy} onPress={handleSave} />
    </>
  );
}
