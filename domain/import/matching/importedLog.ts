import compact from 'lodash/compact';

import { MAX_AMOUNT_LENGTH, MAX_NOTE_LENGTH, MAX_UNIT_LENGTH } from '../../../constants/limits';
import { HORMONE_UNIT } from '../../../constants/presets';
import type { Compound } from '../../../types/compound';
import { countCharacters } from '../../../types/fields';
import type { InjectionLog } from '../../../types/injectionLog';
import { hasOwnUnit } from '../../logs/amountUnit';
import { calculateVolumeMl } from '../../logs/volume';
import { toAmountUnit } from '../cells/amountCell';
import { type InjectionRow, NO_SYRINGE, omitRow, type OmittedRow } from '../importRow';
import { toNameKey, type Vocabulary } from '../vocabulary';

type LogLinks = {
  id: string;
  compound: Pick<Compound, 'id' | 'kind'>;
  /** Null puts the row's site, if it has one, into the note. */
  siteId: string | null;
  timestamp: string;
};

/** The first text that exceeds its maximum length. Such text is refused, never cut. */
export const findLongText = (...fields: [text: string, maxLength: number][]): string | undefined =>
  fields.find(
    ([text, maxLength]) => text.length > maxLength && countCharacters(text) > maxLength,
  )?.[0];

/** The fields of a log that uses up nothing, fills no slot and has no details. */
export const createBareLog = (id: string, timestamp: string) => ({
  id,
  scheduleId: null,
  slotKey: null,
  vialId: null,
  concentrationMgPerMl: null,
  volumeMl: null,
  deadSpaceMl: 0,
  route: null,
  ...NO_SYRINGE,
  siteId: null,
  note: '',
  createdAt: timestamp,
  updatedAt: timestamp,
});

/** A peptide keeps its amount as written. */
export function createImportedLog(row: InjectionRow, links: LogLinks): InjectionLog | OmittedRow {
  const { position, amountText } = row;
  const { compound, siteId, timestamp } = links;
  const isHormone = compound.kind === 'oil';
  const writtenUnit = hasOwnUnit(amountText) ? '' : row.unit;
  if (isHormone && row.amountMg === null) {
    return omitRow(position, 'noMg', `${amountText} ${writtenUnit}`.trim());
  }
  const unit = isHormone ? HORMONE_UNIT : writtenUnit;
  const note = compact([row.note, siteId === null && row.siteName]).join('\n');
  const longText = findLongText(
    [amountText, MAX_AMOUNT_LENGTH],
    [unit, MAX_UNIT_LENGTH],
    [note, MAX_NOTE_LENGTH],
  );
  if (longText) return omitRow(position, 'tooLong', longText);

  const amountMg = isHormone ? row.amountMg : null;
  const concentrationMgPerMl = isHormone ? row.concentrationMgPerMl : null;
  return {
    ...createBareLog(links.id, timestamp),
    compoundId: compound.id,
    ...row.time,
    amountText,
    amountMg,
    concentrationMgPerMl,
    volumeMl: amountMg && concentrationMgPerMl && calculateVolumeMl(amountMg, concentrationMgPerMl),
    unit,
    route: row.route,
    syringeMl: row.syringeMl,
    syringeScale: row.syringeScale,
    siteId,
    note,
  };
}

/** Equal for "0,50mg" and "0.5" in the unit mg. An amount without any unit is in `defaultUnit`. */
export function getAmountKey(log: InjectionLog, defaultUnit: string, vocabulary: Vocabulary) {
  if (log.amountMg !== null) return `${log.amountMg} ${HORMONE_UNIT}`;
  const [, numberText, ownUnit] = /^(\d*[.,]?\d+)\s*(\D*)$/.exec(log.amountText) ?? [];
  if (!numberText) return log.amountText.toLowerCase().replace(/\s/g, '');
  const unit = toAmountUnit(ownUnit || log.unit || defaultUnit, vocabulary);
  return `${Number(numberText.replace(',', '.'))} ${toNameKey(unit)}`;
}
