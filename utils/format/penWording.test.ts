import { en } from '../../assets/locales/en/translation';
import { buildFormatter } from '../../tests/helpers/buildFormatter';
import { applyPenWording } from './penWording';

const listKeys = (node) =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? key : listKeys(value).map((childKey) => `${key}.${childKey}`),
  );

const formatter = buildFormatter();
const { t } = applyPenWording(formatter, { isPen: true });

test('a pen is called a pen', () => {
  expect(t('supplies.refill.deleteMessage', { count: 2 })).toBe('2 sealed pens will be removed.');
});

test('a text without the word "vial" is the same for a pen', () => {
  expect(t('ui.save')).toBe('Save');
});

test('any other compound keeps the word "vial"', () => {
  expect(applyPenWording(formatter, { isPen: false }).t('logForm.vial.add')).toBe('Add vial');
});

test('each pen text replaces an existing text', () => {
  expect(listKeys(en)).toEqual(expect.arrayContaining(listKeys(en.pens)));
});
