import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { listInjectionTimings } from '../domain/measurements/injectionTiming';
import type { RecordTime } from '../types/recordTime';
import { describeTiming } from '../utils/format/measurementText';
import { useAppState } from './useAppStore';
import { useFormatter } from './useFormatter';

/** "2 days 23 h after Testosterone cypionate, 70 mg", for each routine in use at that time. */
export function useTimingLines({ takenAt, isTimeKnown, timeZone }: RecordTime): string[] {
  const formatter = useFormatter();
  const source = useAppState(
    useShallow(({ compounds, schedules, logIndex, displayTimeZone }) => ({
      compounds,
      schedules,
      logIndex,
      displayTimeZone,
    })),
  );
  return useMemo(
    () =>
      listInjectionTimings({ takenAt, isTimeKnown, timeZone }, source).map((timing) =>
        describeTiming(timing, source.compounds, formatter),
      ),
    [takenAt, isTimeKnown, timeZone, source, formatter],
  );
}
