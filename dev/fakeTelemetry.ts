import type { Telemetry, TelemetryEvents } from '../services/telemetry';

type TrackedEvent = { name: keyof TelemetryEvents; props: TelemetryEvents[keyof TelemetryEvents] };

export interface FakeTelemetry extends Telemetry {
  readonly events: TrackedEvent[];
  readonly errors: unknown[];
  isEnabled(): boolean;
}

export function createFakeTelemetry(): FakeTelemetry {
  const events: TrackedEvent[] = [];
  const errors: unknown[] = [];
  let isCollecting = false;

  return {
    track(name, props) {
      if (isCollecting) events.push({ name, props });
    },
    captureError(error) {
      if (isCollecting) errors.push(error);
    },
    setEnabled(isEnabled) {
      isCollecting = isEnabled;
    },

    events,
    errors,
    isEnabled: () => isCollecting,
  };
}
