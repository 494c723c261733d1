import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import { parse } from 'papaparse';

import { MAX_IMPORT_ROW_COUNT } from '../../../constants/limits';
import type { FileSeparator } from '../cells/amountCell';
import { ImportError } from '../importError';
import { HEADER_SEARCH_ROW_COUNT } from '../table/findTables';
import { countKnownHeaders } from '../table/header';
import type { Sheet, Table } from '../table/tableTypes';
import type { Vocabulary } from '../vocabulary';

/** A spreadsheet writes semicolons where the comma is its decimal separator. */
const SEPARATORS_BY_DELIMITER: Record<string, FileSeparator> = { ',': '.', ';': ',' };
const OTHER_DECIMAL_PATTERNS = { '.': /^\d+,\d\d?$/, ',': /^\d+\.\d\d?$/ };
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 100_000;
/** A number in a cell with the scientific format: `2.5E+01`. */
const EXPONENT_PATTERN = /^\d(\.\d+)?E[+-]\d\d$/;

function cleanCell(cellText: string): string {
  const text = cellText.replace(/\0/g, '').trim();
  return EXPONENT_PATTERN.test(text) ? String(Number(text)) : text;
}

/**
 * The delimiter that yields the most known headers. Title rows mislead Papa Parse's own guess,
 * which is left to decide, through an empty delimiter, where no header is known.
 */
function findDelimiter(text: string, vocabulary: Vocabulary): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const counts = data.map((cells) => countKnownHeaders(cells.map(cleanCell), vocabulary));
    return { delimiter, headerCount: max(counts) ?? 0 };
  });
  const best = maxBy(candidates, 'headerCount');
  return best && best.headerCount > 1 ? best.delimiter : '';
}

/** Papa Parse splits a quoted cell that follows a space, as in `1, "a, b"`. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (delimiter === '') return text;
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) *("(?:[^"]|"")*")`, 'gm');
  return text.includes(`${delimiter} "`) ? text.replace(quotedCellPattern, '$1$2') : text;
}

export function readCsv(fileText: string, vocabulary: Vocabulary): Sheet {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text, vocabulary);
  const { data, errors, meta } = parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT,
  });
  if (meta.truncated) throw new ImportError('tooManyRows');
  // The cell would swallow the rows below it.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) throw new ImportError('unclosedQuote', (quoteError.row ?? 0) + 1);
  return {
    name: null,
    rows: data.map((cells) => cells.map(cleanCell)),
    separator: SEPARATORS_BY_DELIMITER[meta.delimiter] ?? null,
  };
}

/**
 * The delimiter can mislead, as commas between cells such as `"4,5"` do. The separator is then
 * unknown. The app's own export is exempt, because it holds amounts as they were typed.
 */
export function verifySeparator(table: Table): Table {
  if (table.separator === null || table.isOwnExport) return table;
  const pattern = OTHER_DECIMAL_PATTERNS[table.separator];
  const isContradicted = table.rows.some(({ cells }) => cells.some((cell) => pattern.test(cell)));
  return isContradicted ? { ...table, separator: null } : table;
}
