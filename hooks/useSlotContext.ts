import type { SlotContext } from '../domain/schedules/slotStatus';
import { selectSlotContext } from '../store/selectors';
import { useAppState } from './useAppStore';

/** Renders the calling component again on every minute tick. */
export const useSlotContext = (): SlotContext => useAppState(selectSlotContext);
