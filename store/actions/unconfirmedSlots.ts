import union from 'lodash/union';

import { getSlotId, toSlotReference } from '../../domain/schedules/slots';
import { isOpen, isUnconfirmed, listFirstPendingSlots } from '../../domain/schedules/slotStatus';
import type { Settings } from '../../types/settings';
import type { AppState } from '../appState';
import { selectSlotContext } from '../selectors';

const listOpenSlots = (state: AppState) =>
  listFirstPendingSlots(state.schedules, selectSlotContext(state)).filter(isOpen);

/**
 * A log moves the slots that are counted from it. Where that replaces an unconfirmed slot by another
 * open one, that one may have been injected as well.
 */
export function carryOverUnconfirmedSlots(before: AppState, after: AppState): Settings {
  const { settings } = before;
  const scheduleIds = listOpenSlots(before)
    .filter((slot) => isUnconfirmed(slot, selectSlotContext(before)))
    .map(({ scheduleId }) => scheduleId);
  const slotIds = listOpenSlots(after)
    .filter(({ scheduleId }) => scheduleIds.includes(scheduleId))
    .map((slot) => getSlotId(toSlotReference(slot)));
  const unconfirmedSlotIds = union(settings.unconfirmedSlotIds, slotIds);
  return unconfirmedSlotIds.length > settings.unconfirmedSlotIds.length
    ? { ...settings, unconfirmedSlotIds }
    : settings;
}
