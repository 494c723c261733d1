import { loadFrench } from '../../assets/locales/fr/translation';
import { createI18n } from './i18n';

jest.mock('../../assets/locales/fr/translation', () => ({ loadFrench: jest.fn() }));

const { t } = createI18n();

describe.each(['{{x}}', '{{lastItem}}', '{{items}}', '$t(format.today)', '$&', "$'", '<b>&'])(
  "the user's text %s",
  (text) => {
    test('stays text before another value', () => {
      expect(t('format.listEnd', { items: text, lastItem: 'B' })).toBe(`${text} and B`);
    });

    test('stays text after another value', () => {
      expect(t('format.listEnd', { items: 'A', lastItem: text })).toBe(`A and ${text}`);
    });
  },
);

test('a language is loaded only when it is used', async () => {
  await createI18n().changeLanguage('de');

  expect(loadFrench).not.toHaveBeenCalled();
});
