import { bindUnits } from './bindUnits';

test('each number is bound to the word after it', () => {
  expect(bindUnits('23 h after B12, 70 mg')).toBe('23\u00a0h after B12, 70\u00a0mg');
});

test('an ordinal day is bound to its month', () => {
  expect(bindUnits('Seit 14. Januar')).toBe('Seit 14.\u00a0Januar');
});

test('a year is bound to its date', () => {
  expect(bindUnits('Opened 24 Dec 2026')).toBe('Opened 24\u00a0Dec\u00a02026');
});

test('a line can break between a number and a separator', () => {
  expect(bindUnits('08:00 · Left thigh')).toBe('08:00 · Left thigh');
});
