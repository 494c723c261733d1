const MAX_VALUE = 1_000_000;

export type DecimalSeparator = '.' | ',';

export type DecimalErrorCode =
  'empty' | 'negative' | 'exponent' | 'notANumber' | 'ambiguous' | 'zero' | 'tooLarge';

type DecimalResult = { ok: true; value: number } | { ok: false; errorCode: DecimalErrorCode };

/**
 * Phone keypads in some regions type full-width, Arabic or Persian digits. Only full-width forms go
 * through NFKC, which would also turn `10²` into `102`.
 */
const normalizeDigits = (text: string, decimalSeparator: DecimalSeparator): string =>
  text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', decimalSeparator);

function findSyntaxError(
  text: string,
  decimalSeparator: DecimalSeparator,
): DecimalErrorCode | null {
  if (text === '') return 'empty';
  if (/^[-−–]\s*[.,]?\d/.test(text)) return 'negative';
  if (/^[\d.,]+e[-+]?\d+$/i.test(text)) return 'exponent';
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return 'notANumber';
  const couldBeThousands = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && !text.includes(decimalSeparator);
  return couldBeThousands ? 'ambiguous' : null;
}

export function parseNonNegativeDecimal(
  text: string,
  decimalSeparator: DecimalSeparator,
): DecimalResult {
  const normalizedText = normalizeDigits(text, decimalSeparator).trim();
  const errorCode = findSyntaxError(normalizedText, decimalSeparator);
  if (errorCode) return { ok: false, errorCode };
  const value = Number(normalizedText.replace(',', '.'));
  return value > MAX_VALUE ? { ok: false, errorCode: 'tooLarge' } : { ok: true, value };
}

/** Parses a positive number typed with either decimal separator. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): DecimalResult {
  const result = parseNonNegativeDecimal(text, decimalSeparator);
  return result.ok && result.value === 0 ? { ok: false, errorCode: 'zero' } : result;
}

/** Without grouping, so that `parseDecimal` reads the result back. Null is an empty field. */
export function formatDecimal(
  value: number | null,
  decimalSeparator: DecimalSeparator,
  fractionDigitCount?: number,
): string {
  if (value === null) return '';
  const text = fractionDigitCount === undefined ? String(value) : value.toFixed(fractionDigitCount);
  return text.replace('.', decimalSeparator);
}
