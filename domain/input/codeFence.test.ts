import { removeCodeFence } from './codeFence';

test.each([
  ['a language', '```json\n{"a":1}\n```\n'],
  ['prose around it', 'Here is your file:\n\n```\n{"a":1}\n```\nAnything else?'],
  ['a byte order mark and CRLF', '\uFEFF```json\r\n{"a":1}\r\n```\r\n'],
])('a code block with %s gives its content', (_name, text) => {
  expect(removeCodeFence(text).trim()).toBe('{"a":1}');
});

test('a code block in a CSV cell stays', () => {
  const text = 'Date,Note\n2026-10-05,"see\n```\ncode\n```\n"\n2026-10-12,';
  expect(removeCodeFence(text)).toBe(text);
});
