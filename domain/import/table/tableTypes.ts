import type { FileSeparator } from '../cells/amountCell';
import type { ColumnRole } from './columnRoles';
import type { Header } from './header';

/** The trimmed text of every cell, empty rows included. `name` is null in a file of one sheet. */
export type Sheet = { name: string | null; rows: string[][]; separator: FileSeparator };

export type Column = Header & {
  /** Shared by the columns of all sheets that have the same header. */
  id: string;
  index: number;
  /** The header as written. Empty where the column has none. */
  label: string;
  /** The first cell that is not empty. */
  example: string;
  role: ColumnRole;
};

export type TableRow = { rowNumber: number; cells: string[] };

export type Table = {
  sheetName: string | null;
  separator: FileSeparator;
  /** Set for the app's own CSV, whose amounts are any text that the user typed. */
  isOwnExport: boolean;
  /** A row with a cell beyond this count has been split at a delimiter inside a cell. */
  cellCount: number;
  columns: Column[];
  rows: TableRow[];
};
