import { CommonActions, useNavigation } from '@react-navigation/native';

import { canAddSchedule, canAddVial, canResumeSchedule } from '../domain/subscription/limits';
import { findCurrentSchedule, getScheduleState } from '../domain/schedules/timing';
import type { LimitedRoute } from '../navigation/routes';
import type { AppState } from '../store/appState';
import { selectToday } from '../store/selectors';
import { selectStockContext } from '../store/stockSelectors';
import { useAppStore } from './useAppStore';

/** Any form for an ended schedule can make it active again, so it counts as resuming. */
function isRouteAllowed(route: LimitedRoute, state: AppState): boolean {
  const today = selectToday(state);
  if (route.name === 'VialForm') return canAddVial(state, selectStockContext(state));
  if (route.name === 'Setup') return canAddSchedule(state, today);
  const schedule = findCurrentSchedule(state.schedules, route.params.compoundId);
  if (!schedule) return canAddSchedule(state, today);
  const isResuming =
    route.params.mode === 'resume' || getScheduleState(schedule, today) === 'ended';
  return !isResuming || canResumeSchedule(schedule, state, today);
}

/**
 * Opens Setup, a schedule form or the form for a new vial. Over the free limit it opens the Paywall
 * instead, which continues to `route` after a purchase.
 */
export function useLimitedNavigation(): (route: LimitedRoute) => void {
  const navigation = useNavigation();
  const { state } = useAppStore();
  return (route) => {
    if (isRouteAllowed(route, state.getState())) {
      navigation.dispatch(CommonActions.navigate(route.name, route.params));
      return;
    }
    const trigger = route.name === 'VialForm' ? 'vialLimit' : 'scheduleLimit';
    navigation.navigate('Paywall', { trigger, nextRoute: route });
  };
}
