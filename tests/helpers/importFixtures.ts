import { strToU8, zipSync } from 'fflate';

import { addMissingBuiltInSites } from '../../domain/sites/siteCatalog';
import { type ImportChoices, NO_IMPORT_CHOICES, planImport } from '../../domain/import/planImport';
import { readImportFile } from '../../domain/import/readImportFile';
import { createSlotContext } from '../../domain/backup/merge/derivedChanges';
import { type Collections, mapCollections } from '../../domain/records/collections';
import { createVocabulary } from '../../utils/import/createVocabulary';

export const VOCABULARY = createVocabulary('en');

type PlanOptions = Partial<Collections> & { choices?: Partial<ImportChoices>; now?: string };

/** A phone in Berlin on Thursday 2027-01-14 at 07:20, with `records` and the built-in sites. */
export function buildPlanContext({ now = '2027-01-14T06:20:00Z', ...records }: PlanOptions = {}) {
  const nowMs = Date.parse(now);
  const timeZone = 'Europe/Berlin';
  const sites = addMissingBuiltInSites(records.sites ?? []);
  const local = { ...mapCollections(() => []), ...records, sites };
  let idCount = 0;
  return {
    nowMs,
    timeZone,
    local,
    vocabulary: VOCABULARY,
    slotContext: createSlotContext(local, {
      nowMs,
      scheduleTimeZone: timeZone,
      displayTimeZone: timeZone,
    }),
    generateId: () => `new-${++idCount}`,
  };
}

/** `content` is a file's text, lines or bytes. */
export async function planFile(
  content: string | string[] | Uint8Array,
  { choices, ...options }: PlanOptions = {},
) {
  const context = buildPlanContext(options);
  const bytes = content instanceof Uint8Array ? content : strToU8([content].flat().join('\n'));
  const file = await readImportFile(bytes, context);
  const plan = await planImport(file, { ...NO_IMPORT_CHOICES, ...choices }, context);
  const omissions = plan.omittedRows.map(({ position, reason }) => [position.rowNumber, reason]);
  return { ...plan, ...plan.records, omissions };
}

/** A day number that the workbook formats as a date. */
type WorkbookCell = string | number | { serial: number };

function toCellXml(cell: WorkbookCell, address: string): string {
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
}

function toSheetXml(rows: WorkbookCell[][]): string {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) =>
      toCellXml(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** The smallest `.xlsx` file with `sheets`, by name. */
export function buildWorkbook(sheets: Record<string, WorkbookCell[][]>): Uint8Array {
  const joinSheets = (toXml: (name: string, index: number) => string) =>
    Object.keys(sheets).map(toXml).join('');
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const files = {
    'xl/workbook.xml': `<workbook><sheets>${joinSheets((name, index) => `<sheet name="${name}" r:id="r${index}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinSheets((_name, index) => `<Relationship Id="r${index}" Type="${type}" Target="worksheets/sheet${index}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index}.xml`,
        toSheetXml(rows),
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
