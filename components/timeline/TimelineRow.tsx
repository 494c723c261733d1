import isEqual from 'lodash/isEqual';
import { memo } from 'react';

import type { HistoryEntry } from '../../domain/history/timeline';
import { GroupedRow, type GroupPosition } from '../rows/GroupedRow';
import { LogEntryRow } from './LogEntryRow';
import { ObservationEntryRow } from './ObservationEntryRow';
import { PlanChangeRow } from './PlanChangeRow';
import { PlannedLogRow } from './PlannedLogRow';
import { SlotEntryRow } from './SlotEntryRow';

function renderEntry(entry: HistoryEntry) {
  if (entry.status === 'logged') return <LogEntryRow entry={entry} />;
  if (entry.status === 'observed') return <ObservationEntryRow entry={entry} />;
  if (entry.status === 'planChanged') return <PlanChangeRow entry={entry} />;
  if (entry.status === 'loggedOnOtherDay') return <PlannedLogRow entry={entry} />;
  return <SlotEntryRow entry={entry} />;
}

/** Compares `entry` by value, so that rebuilding a list on a minute tick renders no row. */
export const TimelineRow = memo(function TimelineRow({
  entry,
  ...position
}: GroupPosition & { entry: HistoryEntry }) {
  return <GroupedRow {...position}>{renderEntry(entry)}</GroupedRow>;
}, isEqual);
