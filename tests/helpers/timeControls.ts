import { MINUTE_MS } from '../../constants/time';
import type { FakeServices } from '../../dev/fakeServices';

/** Applies `change`, then runs Jest's fake timers for `timerDurationMs`. */
export type ApplyChange = (change: () => unknown, timerDurationMs?: number) => Promise<void>;

/** Moving the clock runs a single minute tick, however far it moves. */
export function createTimeControls({ clock, lifecycle }: FakeServices, applyChange: ApplyChange) {
  return {
    advanceTime: (durationMs: number) =>
      applyChange(() => clock.advanceTime(durationMs), MINUTE_MS),
    /** `timestamp` is an ISO 8601 date and time with an offset. */
    setTime: (timestamp: string) => applyChange(() => clock.setTime(timestamp), MINUTE_MS),
    /** Runs timers, such as a purchase's delay, without moving the clock. */
    runTimers: (durationMs = 0) => applyChange(() => {}, durationMs),
    async moveToBackground() {
      await applyChange(() => lifecycle.emitState('inactive'));
      await applyChange(() => lifecycle.emitState('background'));
    },
    moveToForeground: () => applyChange(() => lifecycle.emitState('active')),
  };
}
