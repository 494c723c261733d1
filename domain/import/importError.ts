import { MAX_IMPORT_ROW_COUNT } from '../../constants/limits';

type ImportErrorCode =
  | 'unreadable'
  | 'empty'
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows'
  | 'tooManyCells'
  | 'notUtf8'
  | 'notXlsx'
  | 'unclosedQuote'
  | 'noTable'
  | 'noRows'
  | 'invalidJson'
  | 'unknownJson'
  | 'monaVersion'
  | 'isBackup';

/** Refuses a whole file. `number` is the row of `unclosedQuote` or the version of `monaVersion`. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly number?: number,
  ) {
    super(`The import file was refused with code "${code}"`);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw new ImportError('tooManyRows');
}
