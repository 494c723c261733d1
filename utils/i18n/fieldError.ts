import type { FieldResult } from '../../domain/input/fieldValidation';
import type { Formatter } from '../format/formatter';

/** The message to show under a field, or undefined where its value is accepted. */
export function formatFieldError(
  result: FieldResult<unknown>,
  { t, decimalSeparator }: Formatter,
): string | undefined {
  if (result.ok) return undefined;
  return t(`validation.${result.errorCode}`, { decimalSeparator, maxLength: result.maxLength });
}
