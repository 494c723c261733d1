import compact from 'lodash/compact';

import { HORMONE_UNIT } from '../../../constants/presets';
import { SYRINGES } from '../../../constants/syringes';
import type { Syringe } from '../../../types/compound';
import type { RecordTime } from '../../../types/recordTime';
import { parseConcentration } from '../../input/fieldValidation';
import { hasOwnUnit } from '../../logs/amountUnit';
import {
  findAmountMg,
  findConcentration,
  isAmount,
  parseNumber,
  parseWithSeparator,
  toAmountUnit,
} from '../cells/amountCell';
import { parseTimeCell } from '../cells/dateCell';
import { type ImportRow, NO_SYRINGE, omitRow, type RowPosition } from '../importRow';
import { toNameKey, toWords, type Vocabulary } from '../vocabulary';
import { isConcentrationUnit } from './header';
import { type FilledCell, joinNote, type RowCells } from './rowCells';
import type { Table } from './tableTypes';

/** "Semaglutide 0.25 mg" */
const NAME_AND_AMOUNT_PATTERN = /^(.*\S)\s+([\d.,]+\s*\p{L}*)$/u;
const SYRINGE_PATTERN = /^([\d.,]+)\s*(?:ml)?\s*(u-?100)?$/i;

type Amount = { compoundName: string; text: string; unit: string };
type RowBase = { position: RowPosition; time: RecordTime };

function listAmounts({ findCell, getText, listCells }: RowCells, vocabulary: Vocabulary): Amount[] {
  const toAmount = (compoundName: string, { text, column }: FilledCell): Amount => ({
    compoundName,
    text,
    unit: toAmountUnit(getText('unit'), vocabulary) || column.unit,
  });
  const amountCell = findCell('amount');
  const joinedAmounts = listCells('compoundAndAmount').map((cell) => {
    const [, name = '', text = cell.text] = NAME_AND_AMOUNT_PATTERN.exec(cell.text) ?? [];
    return toAmount(name, { ...cell, text });
  });
  return [
    ...(amountCell ? [toAmount(getText('compound'), amountCell)] : []),
    ...joinedAmounts,
    ...listCells('namedAmount').map((cell) => toAmount(cell.column.name, cell)),
  ];
}

function readConcentration({ text, column }: FilledCell, { separator }: Table): number | null {
  if (hasOwnUnit(text)) return findConcentration(text);
  const isMgPerMl = column.unit === '' || isConcentrationUnit(column.unit);
  return isMgPerMl ? parseWithSeparator(parseConcentration, text, separator) : null;
}

/** Reads "3 ml" or "1 U-100". */
function findSyringe(text: string): Syringe | undefined {
  const [, sizeText = '', scaleText] = SYRINGE_PATTERN.exec(text) ?? [];
  const sizeMl = parseNumber(sizeText, null);
  return SYRINGES.find(
    ({ syringeMl, syringeScale }) =>
      syringeMl === sizeMl && (!scaleText || syringeScale === 'u100'),
  );
}

/** The fields that a row's injections share. A cell that cannot be read goes into the note. */
function readDetails(cells: RowCells, table: Table, vocabulary: Vocabulary) {
  const { findCell, getText, listCells, joinCells } = cells;
  const concentrationCell = findCell('concentration');
  const concentrationMgPerMl = concentrationCell
    ? readConcentration(concentrationCell, table)
    : null;
  const route = vocabulary.routes.get(toNameKey(getText('route'))) ?? null;
  const syringe = findSyringe(joinCells('syringe'));
  const unreadCells = compact([
    parseTimeCell(getText('time')) === null && findCell('time'),
    concentrationMgPerMl === null && concentrationCell,
    route === null && findCell('route'),
    ...(syringe ? [] : listCells('syringe')),
  ]);
  return {
    concentrationMgPerMl,
    route,
    ...(syringe ?? NO_SYRINGE),
    siteName: joinCells('site'),
    note: joinNote(cells, unreadCells),
  };
}

/** Empty for a row that says nothing of an injection. */
export function readInjections(
  cells: RowCells,
  { position, time }: RowBase,
  table: Table,
  vocabulary: Vocabulary,
): ImportRow[] {
  const { separator, isOwnExport } = table;
  const isNotTaken = (text: string) => vocabulary.notTakenTerms.has(toNameKey(text));
  const amounts = listAmounts(cells, vocabulary);
  if (amounts.length === 0) {
    return cells.listCells('compound', 'site').length > 0 ? [omitRow(position, 'noAmount')] : [];
  }
  const status = cells.getText('status');
  if (isNotTaken(status)) return [omitRow(position, 'notTaken', status)];

  const details = readDetails(cells, table, vocabulary);
  const exportedMgText = cells.getText('amountMg');
  return amounts.map(({ compoundName, text, unit }) => {
    const isRemark = !isAmount(text) || toWords(text.replace(/\d/g, ' ')).some(isNotTaken);
    if (isRemark && !isOwnExport) return omitRow(position, 'notAnAmount', text);
    return {
      type: 'injection',
      position,
      time,
      ...details,
      compoundName,
      isHormone: isOwnExport ? exportedMgText !== '' : null,
      amountText: text,
      unit,
      amountMg: exportedMgText
        ? findAmountMg(exportedMgText, HORMONE_UNIT, separator)
        : findAmountMg(text, unit, separator),
      concentrationMgPerMl: details.concentrationMgPerMl ?? findConcentration(text),
    };
  });
}
