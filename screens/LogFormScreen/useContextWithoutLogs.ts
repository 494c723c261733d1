import { useMemo } from 'react';

import { removeFromLogIndex } from '../../domain/logs/logIndex';
import type { SlotContext } from '../../domain/schedules/slotStatus';

/** A form's own logs must count neither as a conflict nor as the last use of anything. */
export function useContextWithoutLogs(context: SlotContext, logIds: readonly string[]) {
  const { logIndex } = context;
  const otherLogs = useMemo(() => logIds.reduce(removeFromLogIndex, logIndex), [logIndex, logIds]);
  return useMemo(() => ({ ...context, logIndex: otherLogs }), [context, otherLogs]);
}
