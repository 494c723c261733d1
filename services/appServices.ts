import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { DateTimePickerService } from './dateTimePicker';
import type { FileService } from './files';
import type { Lifecycle } from './lifecycle';
import type { LocaleService } from './locale';
import type { NotificationService } from './notifications';
import type { SnapshotFiles } from './snapshotFiles';
import type { KeyValueStorage } from './storage';
import type { Telemetry } from './telemetry';

/** Every outside system that the app uses. An entry point passes these to `App`. */
export interface AppServices {
  storage: KeyValueStorage;
  notifications: NotificationService;
  billing: Billing;
  telemetry: Telemetry;
  files: FileService;
  snapshotFiles: SnapshotFiles;
  cipher: Cipher;
  authentication: Authentication;
  clock: Clock;
  locale: LocaleService;
  lifecycle: Lifecycle;
  dateTimePicker: DateTimePickerService;
  appVersion: string;
  generateId(): string;
  copyText(text: string): Promise<unknown>;
  playSuccessHaptic(): void;
}
