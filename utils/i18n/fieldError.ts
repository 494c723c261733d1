import type { FieldResult } from '../../domain/input/fieldValidation';
import type { Formatter } from '../format/formatter';

/** The message to show under a field, or undefined where its value is accepted. */
export function formatFieldError(
  result: FieldResult<unknown>,
  { t, decimalSeparator }: Formatter,
): string | undefined {
  if (result.ok) return undefined;
  const { errorCode, maxLength, maxValue } = result;
  return t(`validation.${errorCode}`, { decimalSeparator, maxLength, maxValue });
}
