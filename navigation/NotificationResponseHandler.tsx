import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import { useEffect, useEffectEvent } from 'react';

import { getLocalDate } from '../domain/time/localTime';
import { resolveNotificationResponse } from '../domain/reminders/notificationResponse';
import { NOTIFICATION_SNOOZE_MINUTES } from '../domain/reminders/reminderTime';
import { toSlotReference } from '../domain/schedules/slots';
import { useAppState, useAppStore } from '../hooks/useAppStore';
import { useSlotActions } from '../hooks/useSlotActions';
import { useSnackbar } from '../hooks/useSnackbar';
import { useVialFormatter } from '../hooks/useVialFormatter';
import type { AppState } from '../store/appState';
import { selectSlotContext, selectToday } from '../store/selectors';
import type { InjectionLog } from '../types/injectionLog';
import type { TrackedSlot } from '../types/slot';
import type { RootStackParamList } from './routes';

const selectActionableResponse = (state: AppState) =>
  state.settings.disclaimerAccepted && !state.isLocked ? state.notificationResponse : null;

type NotificationResponseHandlerProps = { navigation: NavigationContainerRef<RootStackParamList> };

/** Acts once on each tap on a notification. Mount it only when `navigation` is ready. */
export function NotificationResponseHandler({ navigation }: NotificationResponseHandlerProps) {
  const { state: store, actions } = useAppStore();
  const { t, formatRelativeDate, formatTimeOf, timeZone } = useVialFormatter();
  const showSnackbar = useSnackbar();
  const { skipSlot, snoozeSlots } = useSlotActions();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const pendingResponse = useAppState(selectActionableResponse);

  /** `navigate` would replace the parameters of a log form that is already open. */
  function openLogForm(slots: TrackedSlot[]) {
    const group = slots.map((slot) => ({
      compoundId: slot.compoundId,
      slot: toSlotReference(slot),
    }));
    const params = group.length > 1 ? { group } : { ...group[0] };
    const route = navigation.getCurrentRoute();
    if (route?.name === 'LogForm' && isMatch(route.params ?? {}, params)) return;
    dismissSheets();
    navigation.dispatch(StackActions.push('LogForm', params));
  }

  /** Returning to the tabs would close a form that is being filled in. */
  function openVials(vialId?: string) {
    // The Vials tab shows the vial in its own sheet, which must stay open.
    if (navigation.getCurrentRoute()?.name !== 'Vials') dismissSheets();
    const isTabVisible = navigation.getRootState()?.index === 0;
    if (isTabVisible) navigation.navigate('Tabs', { screen: 'Vials', params: { vialId } });
    else if (vialId) navigation.dispatch(StackActions.push('VialForm', { vialId }));
  }

  function showExistingLog(log: InjectionLog) {
    const takenAtMs = Date.parse(log.takenAt);
    const today = selectToday(store.getState());
    const date = formatRelativeDate(getLocalDate(takenAtMs, timeZone), today, { isInline: true });
    const time = formatTimeOf(takenAtMs);
    showSnackbar({ message: t('today.response.alreadyLogged', { date, time }) });
  }

  const handleResponse = useEffectEvent(() => {
    const state = store.getState();
    const response = selectActionableResponse(state);
    if (!response) return;
    actions.clearNotificationResponse();

    const outcome = resolveNotificationResponse(response, state, selectSlotContext(state));
    if (!outcome) return;
    switch (outcome.type) {
      case 'openLogForm':
        return openLogForm(outcome.slots);
      case 'snooze':
        return void snoozeSlots(outcome.slots, NOTIFICATION_SNOOZE_MINUTES);
      case 'skip':
        return void skipSlot(outcome.slot);
      case 'openVial':
        return openVials(outcome.vialId);
      case 'openSupplies':
        return openVials();
      case 'alreadyLogged':
        return showExistingLog(outcome.log);
      default:
        return showSnackbar({ message: t(`today.response.${outcome.type}`) });
    }
  });

  useEffect(() => {
    if (pendingResponse) handleResponse();
  }, [pendingResponse]);

  return null;
}
