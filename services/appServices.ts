import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DateTimePickerService } from './dateTimePicker';
import type { FileService } from './files';
import type { Lifecycle } from './lifecycle';
import type { LocaleService } from './locale';
import type { NotificationService } from './notifications';
import type { KeyValueStorage } from './storage';
import type { Telemetry } from './telemetry';

/** Every outside system that the app uses. An entry point passes these to `App`. */
export interface AppServices {
  storage: KeyValueStorage;
  notifications: NotificationService;
  billing: Billing;
  telemetry: Telemetry;
  files: FileService;
  authentication: Authentication;
  clock: Clock;
  locale: LocaleService;
  lifecycle: Lifecycle;
  dateTimePicker: DateTimePickerService;
  appVersion: string;
  generateId(): string;
  playSuccessHaptic(): void;
}
