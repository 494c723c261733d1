import { fireEvent, screen } from '@testing-library/react-native';
import isString from 'lodash/isString';

import backupFile from '../fixtures/backup-v2.json';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, pressButton } from '../helpers/userSteps/controls';
import { openBackup, restoreBackupFile } from '../helpers/userSteps/dataFiles';
import { openSettingsRow } from '../helpers/userSteps/settings';

// The store logs each simulated failure.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const GERMAN_BACKUP_TEXT = JSON.stringify({
  ...backupFile,
  preferences: { ...backupFile.preferences, language: 'de', appLockEnabled: false },
});

/** Starts on Today and ends on Settings. */
async function switchToGerman(app) {
  await openSettingsRow('Language');
  await chooseOption('Deutsch');
  await pressButton('Zurück');
  await app.runTimers();
}

async function deleteAllDataInGerman(app) {
  await switchToGerman(app);
  await pressButton('Alle Daten löschen');
  await pressButton('Alles löschen');
  await app.runTimers();
}

/** Visits each tab and returns its visible texts. */
async function listTabTexts(app) {
  const texts = [];
  for (const tab of screen.getAllByRole('tab')) {
    fireEvent.press(tab);
    await app.runTimers(1000);
    texts.push(screen.getAllByText(/\p{L}/u).flatMap(({ children }) => children.filter(isString)));
  }
  fireEvent.press(screen.getAllByRole('tab')[0]);
  return texts;
}

describe('after Delete all data in German on an English phone', () => {
  test('the confirmation is English', async () => {
    await deleteAllDataInGerman(await renderApp({ scenario: 'hormone' }));
    expect(screen.getByText('All your data was deleted')).toBeOnTheScreen();
  });

  test('the dialog about remaining reminders is English', async () => {
    const app = await renderApp({ scenario: 'hormone', permission: 'granted' });
    app.services.notifications.failCalls('cancelAll');
    app.services.notifications.failCalls('cancel');
    await deleteAllDataInGerman(app);
    expect(screen.getByText('Some reminders may remain')).toBeOnTheScreen();
  });
});

describe('after the restore of a German backup on an English phone', () => {
  async function restoreGermanBackup() {
    const app = await openBackup({ scenario: 'empty' });
    await restoreBackupFile(app, GERMAN_BACKUP_TEXT);
    return app;
  }

  test('the confirmation is German', async () => {
    await restoreGermanBackup();
    expect(screen.getByText('Backup wiederhergestellt')).toBeOnTheScreen();
  });

  test('the confirmation of the undo is English', async () => {
    const app = await restoreGermanBackup();
    await pressButton('Rückgängig');
    await app.runTimers(100);
    expect(screen.getByText('Restore undone')).toBeOnTheScreen();
  });

  test('a change of language hides the German snackbar', async () => {
    const app = await restoreGermanBackup();
    await pressButton('Einstellungen');
    await pressButton(/^Sprache/);
    expect(screen.getByText('Backup wiederhergestellt')).toBeOnTheScreen();
    await chooseOption('English');
    await app.runTimers();
    expect(screen.queryByText('Backup wiederhergestellt')).toBeNull();
  });
});

test('tabs that were open before a change of language read as after a relaunch', async () => {
  const app = await renderApp({ scenario: 'measurements' });
  await listTabTexts(app);
  await switchToGerman(app);
  await pressButton('Zurück');
  const textsAfterChange = await listTabTexts(app);
  await app.relaunch();
  expect(textsAfterChange).toEqual(await listTabTexts(app));
});
