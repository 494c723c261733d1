import type { FakeServices } from '../../dev/fakeServices';
import { createDeviceTelemetry } from '../../services/telemetry';

/** Makes the app use the production telemetry. The test must mock `fetch`. */
export function installDeviceTelemetry({ telemetry, appVersion }: FakeServices): void {
  const url = 'https://telemetry.invalid/events';
  Object.assign(telemetry, createDeviceTelemetry({ url, appVersion }));
}
