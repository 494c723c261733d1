import type { i18n as I18n } from 'i18next';
import isEqual from 'lodash/isEqual';
import { shallow } from 'zustand/vanilla/shallow';

import { MINUTE_MS } from '../constants/time';
import type { Schedule } from '../types/schedule';
import type { AppState } from './appState';
import type { AppActions } from './createAppActions';
import type { StoreContext } from './storeContext';

/** A longer time between two ticks means that the clock was set. */
const MAX_TICK_MS = 5 * MINUTE_MS;

/** `notificationIds` is the output of a sync, so it must not trigger the next one. */
const omitNotificationIds = (schedules: Schedule[]) =>
  schedules.map((schedule) => ({ ...schedule, notificationIds: null }));

const selectPlanInputs = ({ settings, ...state }: AppState) => [
  state.loadStatus,
  state.compounds,
  state.vials,
  state.supplies,
  state.skippedSlots,
  state.snoozedSlots,
  state.logIndex,
  state.storageProblems,
  state.displayTimeZone,
  settings.disclaimerAccepted,
  settings.showNamesInNotifications,
  settings.followUpMinutes,
  settings.reorderLeadDayCount,
  settings.homeTimeZone,
  settings.language,
  settings.timeFormat,
];

const hasPlanInputChanged = (state: AppState, previous: AppState): boolean =>
  !shallow(selectPlanInputs(state), selectPlanInputs(previous)) ||
  (state.schedules !== previous.schedules &&
    !isEqual(omitNotificationIds(state.schedules), omitNotificationIds(previous.schedules)));

const isTelemetryAllowed = ({ settings }: AppState): boolean =>
  settings.disclaimerAccepted && settings.analyticsEnabled;

/** Keeps the services in step with the state. */
export function subscribeToState(context: StoreContext, actions: AppActions, i18n: I18n) {
  const { telemetry, authentication } = context.services;
  return context.store.subscribe((state, previous) => {
    const { language } = context.getFormatter();
    if (language !== i18n.language) void i18n.changeLanguage(language);

    if (isTelemetryAllowed(state) !== isTelemetryAllowed(previous)) {
      telemetry.setEnabled(isTelemetryAllowed(state));
    }
    if (state.settings.appLockEnabled !== previous.settings.appLockEnabled) {
      authentication
        .setAppSwitcherProtection(state.settings.appLockEnabled)
        .catch(context.reportError);
    }
    if (hasPlanInputChanged(state, previous)) void actions.syncReminders();
  });
}

/** Follows the phone's time, zone, language and subscription. */
export function subscribeToDevice({ store, services }: StoreContext, actions: AppActions) {
  const { billing, clock, locale, lifecycle } = services;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(tickTimer);
    tickTimer = setTimeout(
      () => {
        const hasClockJumped = Math.abs(clock.getNowMs() - store.getState().nowMs) > MAX_TICK_MS;
        store.setState({ nowMs: clock.getNowMs(), displayTimeZone: clock.getTimeZone() });
        if (hasClockJumped) void actions.syncReminders();
        actions.lockAppIfDue();
        if (store.getState().reminderStatus.hasSyncFailed) void actions.syncReminders();
        scheduleTick();
      },
      MINUTE_MS - (clock.getNowMs() % MINUTE_MS),
    );
  }

  function handleForeground(): void {
    actions.handleBackgroundExit();
    store.setState({
      isForeground: true,
      nowMs: clock.getNowMs(),
      displayTimeZone: clock.getTimeZone(),
      deviceLocale: locale.getDeviceLocale(),
    });
    scheduleTick();
    if (store.getState().loadStatus !== 'ready') return;
    void actions.syncReminders();
    void actions.refreshBillingStatus();
  }

  scheduleTick();
  const unsubscribeFromLifecycle = lifecycle.subscribeToState((lifecycleState) => {
    if (lifecycleState === 'active') return handleForeground();
    store.setState({ isForeground: false });
    // Face ID and the notification centre make the app inactive without the user leaving it.
    if (lifecycleState === 'background') actions.handleBackgroundEntry();
  });
  const unsubscribeFromBilling = billing.subscribeToUpdates(() => {
    if (store.getState().loadStatus === 'ready') void actions.refreshBillingStatus();
  });

  return () => {
    clearTimeout(tickTimer);
    unsubscribeFromLifecycle();
    unsubscribeFromBilling();
  };
}
