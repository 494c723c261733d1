import type { ColumnRole } from './columnRoles';
import type { Column, TableRow } from './tableTypes';

export type FilledCell = { text: string; column: Column };

/** Looks up the cells of `row` that are not empty by the roles of their columns. */
export function createRowCells({ cells }: TableRow, columns: Column[]) {
  const filledCells = columns
    .filter(({ index }) => cells[index])
    .map((column): FilledCell => ({ text: cells[column.index] ?? '', column }));

  const findCell = (role: ColumnRole) => filledCells.find(({ column }) => column.role === role);
  const listCells = (...roles: ColumnRole[]) =>
    filledCells.filter(({ column }) => roles.includes(column.role));
  return {
    findCell,
    listCells,
    getText: (role: ColumnRole): string => findCell(role)?.text ?? '',
    joinCells: (role: ColumnRole): string =>
      listCells(role)
        .map(({ text }) => text)
        .join(' '),
  };
}

export type RowCells = ReturnType<typeof createRowCells>;

/** "Mood: good" */
const labelCell = ({ text, column }: FilledCell): string =>
  column.label ? `${column.label}: ${text}` : text;

/** The text of the note columns, followed by `extraCells` and the other labelled ones. */
export function joinNote({ listCells }: RowCells, extraCells: FilledCell[] = []): string {
  // Shotsy writes a pain level of 0 where none was entered.
  const painCells = listCells('painLevel').filter(({ text }) => Number(text) !== 0);
  const labelledCells = [...extraCells, ...painCells, ...listCells('labelledNote')];
  return [...listCells('note').map(({ text }) => text), ...labelledCells.map(labelCell)].join('\n');
}
