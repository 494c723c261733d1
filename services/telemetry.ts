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
