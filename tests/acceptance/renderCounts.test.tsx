import { fireEvent, screen } from '@testing-library/react-native';
import intersection from 'lodash/intersection';
import isString from 'lodash/isString';

import { AppText } from '../../components/content/AppText';
import { MINUTE_MS } from '../../constants/time';
import { renderApp } from '../helpers/renderApp';
import { openHistory } from '../helpers/userSteps/history';
import { enterAmount, openLogForm, pressSave } from '../helpers/userSteps/logForm';

jest.mock('../../components/content/AppText', () => {
  const { AppText: ActualText } = jest.requireActual('../../components/content/AppText');
  return { AppText: jest.fn((props) => <ActualText {...props} />) };
});

/** Every text of the app is an `AppText`, so its renders show which parts of a screen rendered. */
async function listRenderedTexts(runAction) {
  jest.mocked(AppText).mockClear();
  await runAction();
  return jest
    .mocked(AppText)
    .mock.calls.flatMap(([props]) => [props.children].flat().filter(isString));
}

async function openFormWithAmount(scenario: string) {
  const app = await renderApp({ scenario, permission: 'granted' });
  openLogForm();
  enterAmount('1');
  await app.runTimers(1000);
}

test('a keystroke in the amount of a peptide renders only its field and Save', async () => {
  await openFormWithAmount('peptides');

  const texts = await listRenderedTexts(() => enterAmount('10'));

  expect(texts).toEqual(['Amount', 'Save']);
});

test('a keystroke in the amount of a hormone renders the volume but no other field', async () => {
  await openFormWithAmount('hormone');

  const texts = await listRenderedTexts(() => enterAmount('10'));

  expect(texts).toContain('0.05');
  expect(intersection(texts, ['Route', 'Syringe', 'When', 'Counts for', 'Vial', 'Note'])).toEqual(
    [],
  );
});

test('a minute tick renders only the cards of Today whose countdown changes', async () => {
  const app = await renderApp({ scenario: 'peptides', permission: 'granted' });

  const texts = await listRenderedTexts(() => app.advanceTime(MINUTE_MS));

  expect(intersection(texts, ['BPC-157', 'Ipamorelin', 'TB-500', 'PT-141'])).toEqual(['BPC-157']);
});

test('a minute tick that changes no text renders nothing on Today', async () => {
  const app = await renderApp({ scenario: 'endedSchedule', permission: 'granted' });

  const texts = await listRenderedTexts(() => app.advanceTime(MINUTE_MS));

  expect(texts).toEqual([]);
});

test('a minute tick that changes no entry renders nothing on History', async () => {
  const app = await renderApp({ scenario: 'peptides', permission: 'granted' });
  await openHistory();
  await app.runTimers(1000);

  const texts = await listRenderedTexts(() => app.advanceTime(MINUTE_MS));

  expect(texts).toEqual([]);
});

test('saving a log renders no field of its form', async () => {
  await openFormWithAmount('peptides');

  const texts = await listRenderedTexts(pressSave);

  expect(intersection(texts, ['Injection logged', 'Amount', 'When'])).toEqual(['Injection logged']);
});

test('saving a log renders no hidden tab', async () => {
  const app = await renderApp({ scenario: 'peptides', permission: 'granted' });
  const hiddenTitles = ['History', 'Sites', 'Routines', 'Vials'];
  for (const name of hiddenTitles) fireEvent.press(screen.getByRole('tab', { name }));
  openLogForm();
  enterAmount('1');
  await app.runTimers(1000);

  const texts = await listRenderedTexts(pressSave);

  expect(intersection(texts, hiddenTitles)).toEqual([]);
});
