import { createI18n } from './i18n';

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
