import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { pressButton } from '../helpers/userSteps/controls';
import { pressFileButton } from '../helpers/userSteps/dataFiles';
import { openSettingsRow } from '../helpers/userSteps/settings';

const renderAppInLocale = (languageTag: string, scenario = 'hormone') =>
  renderApp({
    scenario,
    permission: 'granted',
    locale: { languageTags: [languageTag], decimalSeparator: ',' },
  });

async function selectLanguage(name: string | RegExp) {
  await userEvent.press(screen.getByRole('radio', { name }));
}

function enterGermanAmount(amountText: string) {
  fireEvent.press(screen.getAllByRole('button', { name: 'Injektion eintragen' })[0]!);
  fireEvent.changeText(screen.getByLabelText('Menge'), amountText);
}

async function exportGermanPdf() {
  const app = await renderAppInLocale('de-DE');
  await pressButton('Einstellungen');
  await pressButton(/^Einträge exportieren/);
  await userEvent.press(screen.getByRole('radio', { name: /^PDF-Bericht/ }));
  await pressFileButton(app, 'PDF exportieren');
  return app.services.files.sharedFiles[0]?.text;
}

describe("the phone's language", () => {
  test.each([
    ['de-AT', 'Verlauf'],
    ['es-MX', 'Historial'],
    ['fr-CA', 'Journal'],
    ['pt-BR', 'Histórico'],
    ['ja-JP', 'History'],
  ])('%s labels the History tab "%s"', async (languageTag, name) => {
    await renderAppInLocale(languageTag, 'empty');
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  });

  test('is followed when it changes while the app is in the background', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await app.moveToBackground();
    app.services.locale.setDeviceLocale({ languageTags: ['fr-FR'] });
    await app.moveToForeground();
    expect(screen.getByRole('tab', { name: 'Flacons' })).toBeOnTheScreen();
  });
});

describe('the Language setting', () => {
  test("overrides the phone's language at once", async () => {
    await renderApp({ scenario: 'empty' });
    await openSettingsRow('Language');
    await selectLanguage('Español');
    expect(await screen.findByText('Traducción automática')).toBeOnTheScreen();
  });

  test('is kept after a relaunch', async () => {
    const app = await renderApp({ scenario: 'empty' });
    await openSettingsRow('Language');
    await selectLanguage('Deutsch');
    await app.runTimers();
    await app.relaunch();
    expect(screen.getByRole('tab', { name: 'Verlauf' })).toBeOnTheScreen();
  });

  test("returns to the phone's language with System", async () => {
    await renderApp({ scenario: 'empty' });
    await openSettingsRow('Language');
    await selectLanguage('Français');
    await selectLanguage(/^Système/);
    expect(await screen.findByText('Machine-translated')).toBeOnTheScreen();
  });

  test('translates the pending notifications', async () => {
    const app = await renderApp({ scenario: 'hormone', permission: 'granted' });
    await openSettingsRow('Language');
    await selectLanguage('Deutsch');
    await app.runTimers();
    const titles = app.services.notifications.getPendingRequests().map(({ title }) => title);
    expect(new Set(titles)).toEqual(new Set(['Erinnerung', 'Hinweis']));
  });

  test("translates the notifications' channels and actions", async () => {
    const app = await renderApp({ scenario: 'hormone', permission: 'granted' });
    await openSettingsRow('Language');
    await selectLanguage('Français');
    await app.runTimers();
    expect(app.services.notifications.getLabels()).toMatchObject({
      reminderChannel: 'Rappels',
      logAction: 'Noter',
    });
  });
});

describe('in German', () => {
  test('a date has German names and order', async () => {
    await renderAppInLocale('de-DE');
    expect(screen.getByText('Donnerstag, 14. Januar')).toBeOnTheScreen();
  });

  test('a preset has its German name', async () => {
    await renderAppInLocale('de-DE');
    expect(screen.getByText('Testosteroncypionat')).toBeOnTheScreen();
  });

  test('a built-in site has its German name', async () => {
    await renderAppInLocale('de-DE');
    fireEvent.press(screen.getByRole('tab', { name: 'Stellen' }));
    expect(screen.getByText('Oberschenkel links')).toBeOnTheScreen();
  });

  test('the volume of an amount typed as 12,5 has a decimal comma', async () => {
    await renderAppInLocale('de-DE');
    enterGermanAmount('12,5');
    expect(screen.getByText('0,06 ml')).toBeOnTheScreen();
  });

  test('an amount typed as 12,5 is listed with a decimal comma', async () => {
    const app = await renderAppInLocale('de-DE');
    enterGermanAmount('12,5');
    await pressButton('Speichern');
    await app.runTimers();
    fireEvent.press(screen.getByRole('tab', { name: 'Verlauf' }));
    expect(screen.getByRole('button', { name: /12,5 mg/ })).toBeOnTheScreen();
  });

  test.each([
    ['title', 'Injektionsprotokoll'],
    ['dates', 'bis 14. Jan. 2027'],
    ['preset names', 'Testosteroncypionat'],
    ['site names', 'Oberschenkel links'],
    ['decimals', '0,50 ml'],
  ])('the PDF follows the language in its %s', async (_part, expected) => {
    expect(await exportGermanPdf()).toContain(expected);
  });
});

describe('in Spanish on an English phone in Mexico', () => {
  async function enterSpanishAmount(amountText: string) {
    await renderApp({ scenario: 'hormone', locale: { languageTags: ['en-MX'] } });
    await openSettingsRow('Language');
    await selectLanguage('Español');
    await pressButton('Atrás');
    await pressButton('Atrás');
    fireEvent.press(screen.getAllByRole('button', { name: 'Registrar inyección' })[0]!);
    fireEvent.changeText(screen.getByLabelText('Cantidad'), amountText);
  }

  test('a volume has a decimal point', async () => {
    await enterSpanishAmount('100');
    expect(screen.getByText('0.50 ml')).toBeOnTheScreen();
  });

  test('an amount typed as 1,125 is refused', async () => {
    await enterSpanishAmount('1,125');
    await pressButton('Guardar');
    expect(screen.getByText(/^Podrían ser miles o decimales/)).toBeOnTheScreen();
  });
});
