import noop from 'lodash/noop';
import { Platform } from 'react-native';

import { createCrashReport } from './crashReport';

type NoProperties = Record<string, never>;

/** The closed list of events. A property is a boolean or a fixed word, never user data. */
export type TelemetryEvents = {
  app_opened: NoProperties;
  routine_added: { hasSchedule: boolean };
  log_saved: { isEdit: boolean };
  vial_added: NoProperties;
  paywall_opened: { trigger: 'scheduleLimit' | 'vialLimit' | 'settings' };
  purchase_completed: { planId: 'monthly' | 'yearly' };
  export_created: { format: 'csv' | 'pdf' };
  backup_created: NoProperties;
  backup_restored: NoProperties;
};

/** Disabled until `setEnabled(true)` is called. */
export interface Telemetry {
  track<Name extends keyof TelemetryEvents>(event: Name, props: TelemetryEvents[Name]): void;
  captureError(error: unknown): void;
  setEnabled(isEnabled: boolean): void;
}

type TelemetryOptions = { url: string | undefined; appVersion: string };

/** Posts one JSON object per event or crash. Sends nothing unless `url` is an HTTPS address. */
export function createDeviceTelemetry({ url, appVersion }: TelemetryOptions): Telemetry {
  // Null while disabled. Aborting it ends the requests in flight.
  let abortController: AbortController | null = null;

  function postPayload(payload: object): void {
    if (abortController === null || !url?.startsWith('https://')) return;
    fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...payload, appVersion, platform: Platform.OS }),
      // A cookie would let the server link one phone's requests.
      credentials: 'omit',
      signal: abortController.signal,
    }).catch(noop);
  }

  return {
    track: (event, props) => postPayload({ type: 'event', event, props }),
    captureError: (error) => postPayload({ type: 'crash', ...createCrashReport(error) }),
    setEnabled(isEnabled) {
      if (isEnabled) {
        abortController ??= new AbortController();
      } else {
        abortController?.abort();
        abortController = null;
      }
    },
  };
}
