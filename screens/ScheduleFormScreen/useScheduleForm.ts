import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';

import { useTimingDraft } from '../../components/timingFields/useTimingDraft';
import { createRestartDraft } from '../../domain/schedules/timingValidation';
import { getTiming } from '../../domain/schedules/timing';
import { NEW_TIMING_DRAFT, toTimingDraft } from '../../domain/schedules/timingDraft';
import { useActions } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useInjectedQuestion } from '../../hooks/useInjectedQuestion';
import { useSlotContext } from '../../hooks/useSlotContext';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit } from '../../hooks/useSubmit';
import type { RootStackParamList } from '../../navigation/routes';
import type { Compound } from '../../types/compound';
import type { Schedule, Timing } from '../../types/schedule';

export type ScheduleFormProps = Pick<RootStackParamList['ScheduleForm'], 'mode' | 'draft'> & {
  compound: Compound;
  /** Null in the `add` mode. */
  schedule: Schedule | null;
};

export function useScheduleForm({ mode, compound, schedule, draft }: ScheduleFormProps) {
  const { t, decimalSeparator } = useFormatter();
  const navigation = useNavigation();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const askWhetherInjected = useInjectedQuestion();
  const slotContext = useSlotContext();
  const { submit, isBusy, errorMessage } = useSubmit();
  const state = useTimingDraft(
    createDraft,
    { compoundId: compound.id, schedule },
    mode === 'restart',
  );
  const { allowLeaving } = useDiscardGuard(state.isDirty);

  function createDraft() {
    if (!schedule) return draft ?? NEW_TIMING_DRAFT;
    return mode === 'restart'
      ? createRestartDraft(schedule, slotContext, decimalSeparator)
      : toTimingDraft(schedule, decimalSeparator);
  }

  async function storeTiming(timing: Timing): Promise<void> {
    if (!schedule) {
      await actions.addSchedule(compound.id, timing);
      await actions.requestNotificationPermission();
    } else if (mode === 'resume') {
      await actions.resumeSchedule(schedule.id, timing);
    } else if (!isEqual(timing, getTiming(schedule))) {
      await actions.updateSchedule(schedule.id, timing);
    }
  }

  function saveSchedule() {
    if (mode === 'edit' && !state.isDirty) return navigation.goBack();
    const timing = state.result.ok ? state.result.timing : null;
    if (!timing) return state.revealErrors();
    void submit(async () => {
      await storeTiming(timing);
      const logFormParams = schedule ? null : await askWhetherInjected(compound.id);
      allowLeaving();
      navigation.goBack();
      if (logFormParams) return navigation.navigate('LogForm', logFormParams);
      showSnackbar({ message: t(`routines.schedule.${mode}.done`) });
    });
  }

  return { state, isBusy, errorMessage, saveSchedule };
}
