import { HORMONE_UNIT } from '../../../constants/presets';
import { type DecimalSeparator, parseDecimal } from '../../input/decimal';
import { type FieldResult, parseConcentration } from '../../input/fieldValidation';
import { hasOwnUnit } from '../../logs/amountUnit';
import { toNameKey, type Vocabulary } from '../vocabulary';

const NUMBER = String.raw`\d*[.,]?\d+`;
const CONCENTRATION_PATTERN = new RegExp(String.raw`@?\s*(${NUMBER})\s*mg\s*/\s*ml\b`, 'i');
const VOLUME_PATTERN = new RegExp(String.raw`${NUMBER}\s*(?:ml|cc|units?)\b`, 'i');
/** Any other word or number could change the meaning, as in "2 x 50 mg" or "50 mg a week". */
const MG_PATTERN = new RegExp(String.raw`^[\s(=/]*(${NUMBER})\s*mg[\s()=/.,]*$`, 'i');

/** Null where the file does not show its separator, which leaves `1.125` and `1,125` unreadable. */
export type FileSeparator = DecimalSeparator | null;

/** Without a `separator`, `text` has to be unambiguous under both. */
export function parseWithSeparator<Value>(
  parseText: (text: string, separator: DecimalSeparator) => FieldResult<Value>,
  text: string,
  separator: FileSeparator,
): Value | null {
  const result = parseText(text, separator ?? '.');
  return result.ok && (separator || parseText(text, ',').ok) ? result.value : null;
}

export const parseNumber = (text: string, separator: FileSeparator): number | null =>
  parseWithSeparator(parseDecimal, text, separator);

/** The app's spelling of a known unit. Any other stays as written. */
export const toAmountUnit = (text: string, vocabulary: Vocabulary): string =>
  vocabulary.amountUnits.get(toNameKey(text)) ?? text;

/** False for a remark in place of an amount, such as "skipped", "0" or "-5". */
export const isAmount = (text: string): boolean =>
  /[1-9]/.test(text.normalize('NFKC')) && !/^[-−–]/.test(text);

/** The mg that `text` states, or that it counts where it is a bare number and `unit` is mg. */
export function findAmountMg(text: string, unit: string, separator: FileSeparator): number | null {
  if (!hasOwnUnit(text)) {
    // A file's separator is inferred, and a final zero as in `1.000` suggests thousands.
    const trustedSeparator = /[.,]\d\d0$/.test(text) ? null : separator;
    return unit === HORMONE_UNIT ? parseNumber(text, trustedSeparator) : null;
  }
  const mgText = text
    .normalize('NFKC')
    .replace(CONCENTRATION_PATTERN, '')
    .replace(VOLUME_PATTERN, '');
  // A spreadsheet formats only bare numbers, so typed text need not follow the file's separator.
  return parseNumber(MG_PATTERN.exec(mgText)?.[1] ?? '', null);
}

/** The mg/ml that `text` states. */
export function findConcentration(text: string): number | null {
  const numberText = CONCENTRATION_PATTERN.exec(text.normalize('NFKC'))?.[1] ?? '';
  return parseWithSeparator(parseConcentration, numberText, null);
}
