import { screen, userEvent } from '@testing-library/react-native';

import type { PrepareOptions } from '../prepareServices';
import { renderApp } from '../renderApp';
import { openSettingsRow } from './settings';
import { chooseOption, pressButton } from './controls';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Longer than the pauses that a short history needs between its chunks. */
const FILE_TASK_DURATION_MS = 50;

/** Presses a button that makes, reads or restores a file, and waits for the result. */
export async function pressFileButton(app: App, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name }));
  await app.runTimers(FILE_TASK_DURATION_MS);
}

/** Starts and ends on the Backup screen, on a phone that has made no backup yet. */
export async function makeFirstBackup(app: App): Promise<void> {
  await pressButton('Make a backup');
  await chooseOption(/^Don’t encrypt/);
  await pressFileButton(app, 'Make a backup');
  await pressButton('Yes, it’s saved');
}

/** Starts on the Backup screen. */
export async function chooseBackupFile(app: App, text: string, sizeBytes?: number): Promise<void> {
  app.services.files.setNextPickedFile({ name: 'backup.json', text, sizeBytes });
  await pressFileButton(app, 'Choose a backup file');
}

/** Starts on the Backup screen and ends on Today. */
export async function restoreBackupFile(app: App, text: string): Promise<void> {
  await chooseBackupFile(app, text);
  await pressFileButton(app, 'Restore');
}

export async function openBackup(options: PrepareOptions) {
  const app = await renderApp(options);
  await openSettingsRow('Back up and restore');
  return app;
}
