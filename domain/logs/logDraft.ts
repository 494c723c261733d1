import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { MAX_AMOUNT_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { HORMONE_UNIT } from '../../constants/presets';
import type { Compound, InjectionRoute, SyringeMl, SyringeScale } from '../../types/compound';
import type { InjectionLog, InjectionLogInput } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { SlotReference } from '../../types/slot';
import type { Vial } from '../../types/vial';
import { type DecimalSeparator, formatDecimal, parseDecimal } from '../input/decimal';
import { type FieldResult, parseConcentration, parseText } from '../input/fieldValidation';
import { isTooFarInFuture } from '../schedules/recentLog';
import { toTimestamp } from '../time/localTime';
import { findLatestLog } from './logIndex';
import { listFirstPendingSlots, type SlotContext } from '../schedules/slotStatus';
import { calculateVolumeMl } from './volume';

/** The state of the log form. */
export type LogDraft = {
  compoundId: string;
  amountText: string;
  unit: string;
  route: InjectionRoute | null;
  syringeMl: SyringeMl | null;
  syringeScale: SyringeScale;
  siteId: string | null;
  /** Null is the moment of saving. */
  takenAtMs: number | null;
  isTimeKnown: boolean;
  isTimeEdited: boolean;
  /** The id of the `SlotAnswer` chosen under "Counts for". */
  answerId: string | null;
  /** Undefined until the user chooses. Null is no vial. */
  chosenVialId: string | null | undefined;
  /** Undefined until the user changes the concentration for this log. */
  concentrationText: string | undefined;
  note: string;
};

/** How the amount is read. An edited log keeps the kind and dead space it was made with. */
type AmountRules = {
  isHormone: boolean;
  concentrationMgPerMl: number | null;
  deadSpaceMl: number;
  decimalSeparator: DecimalSeparator;
};

export type Amount = Pick<
  InjectionLog,
  'amountText' | 'amountMg' | 'concentrationMgPerMl' | 'volumeMl' | 'deadSpaceMl'
>;

/** The fields that start again when the compound changes. */
export function getCompoundFields(compound: Compound, suggestedSiteId: string | null) {
  const isHormone = compound.kind === 'oil';
  return {
    compoundId: compound.id,
    amountText: '',
    unit: isHormone ? HORMONE_UNIT : compound.defaultUnit,
    route: isHormone ? compound.defaultRoute : null,
    syringeMl: isHormone ? compound.defaultSyringeMl : null,
    syringeScale: compound.defaultSyringeScale,
    siteId: suggestedSiteId,
    answerId: null,
    chosenVialId: undefined,
    concentrationText: undefined,
  };
}

export const createLogDraft = (
  compound: Compound,
  suggestedSiteId: string | null,
  takenAtMs: number | null,
): LogDraft => ({
  ...getCompoundFields(compound, suggestedSiteId),
  takenAtMs,
  isTimeKnown: true,
  isTimeEdited: false,
  note: '',
});

/** A hormone amount is written anew, because `amountText` may use another decimal separator. */
export const toLogDraft = (log: InjectionLog, decimalSeparator: DecimalSeparator): LogDraft => ({
  compoundId: log.compoundId,
  amountText:
    log.amountMg === null ? log.amountText : formatDecimal(log.amountMg, decimalSeparator),
  unit: log.unit,
  route: log.route,
  syringeMl: log.syringeMl,
  syringeScale: log.syringeScale,
  siteId: log.siteId,
  takenAtMs: Date.parse(log.takenAt),
  isTimeKnown: log.isTimeKnown,
  isTimeEdited: false,
  answerId: null,
  chosenVialId: log.vialId,
  concentrationText: undefined,
  note: log.note,
});

/** The compound that is due first, else the one logged last, else the first. */
export function findLikelyCompound(
  compounds: Compound[],
  schedules: Schedule[],
  context: SlotContext,
): Compound | null {
  const currentCompounds = compounds.filter((compound) => !compound.archivedAt);
  const firstSlot = minBy(listFirstPendingSlots(schedules, context), 'dueAtMs');
  return (
    currentCompounds.find(({ id }) => id === firstSlot?.compoundId) ??
    maxBy(
      currentCompounds,
      ({ id }) => findLatestLog(context.logIndex.byCompoundId, id)?.takenAt,
    ) ??
    currentCompounds[0] ??
    null
  );
}

/** That of the log's vial, else the compound's. An edited log keeps its own until it changes vial. */
function getConcentration(compound: Compound, editedLog: InjectionLog | null, vial?: Vial) {
  const vialValue = vial?.id === editedLog?.vialId ? null : vial?.concentrationMgPerMl;
  return vialValue ?? (editedLog ?? compound).concentrationMgPerMl;
}

export const getAmountRules = (
  compound: Compound,
  editedLog: InjectionLog | null,
  decimalSeparator: DecimalSeparator,
  vial?: Vial,
): AmountRules => ({
  isHormone: editedLog ? editedLog.amountMg !== null : compound.kind === 'oil',
  concentrationMgPerMl: getConcentration(compound, editedLog, vial),
  deadSpaceMl: (editedLog ?? compound).deadSpaceMl,
  decimalSeparator,
});

/** The concentration typed for the log, else that of `rules`. */
export const parseLogConcentration = (
  { concentrationText }: Pick<LogDraft, 'concentrationText'>,
  rules: AmountRules,
): FieldResult<number | null> =>
  concentrationText === undefined
    ? { ok: true, value: rules.concentrationMgPerMl }
    : parseConcentration(concentrationText, rules.decimalSeparator);

export function parseAmount(text: string, rules: AmountRules): FieldResult<Amount> {
  const trimmedText = parseText(text, MAX_AMOUNT_LENGTH);
  if (!trimmedText.ok) return trimmedText;
  const amountText = trimmedText.value;
  if (amountText === '') return { ok: false, errorCode: 'amountRequired' };
  if (!rules.isHormone) {
    const value = {
      amountText,
      amountMg: null,
      concentrationMgPerMl: null,
      volumeMl: null,
      deadSpaceMl: 0,
    };
    return { ok: true, value };
  }

  const decimal = parseDecimal(amountText, rules.decimalSeparator);
  if (!decimal.ok) return decimal;
  const { concentrationMgPerMl, deadSpaceMl } = rules;
  const amountMg = decimal.value;
  const volumeMl =
    concentrationMgPerMl === null ? null : calculateVolumeMl(amountMg, concentrationMgPerMl);
  return { ok: true, value: { amountText, amountMg, concentrationMgPerMl, volumeMl, deadSpaceMl } };
}

export const parseNote = (text: string): FieldResult<string> => parseText(text, MAX_NOTE_LENGTH);

/** A stored time is never refused, so that a log made under a wrong clock stays editable. */
export const hasFutureTime = ({ takenAtMs, isTimeEdited }: LogDraft, nowMs: number): boolean =>
  isTimeEdited && takenAtMs !== null && isTooFarInFuture(takenAtMs, nowMs);

type ResolvedFields = {
  id: string;
  amount: Amount;
  note: string;
  slot: SlotReference | null;
  vialId: string | null;
  nowMs: number;
};

export const toLogInput = (draft: LogDraft, fields: ResolvedFields): InjectionLogInput => ({
  ...fields.amount,
  id: fields.id,
  compoundId: draft.compoundId,
  scheduleId: fields.slot?.scheduleId ?? null,
  slotKey: fields.slot?.slotKey ?? null,
  vialId: fields.vialId,
  takenAt: toTimestamp(draft.takenAtMs ?? fields.nowMs),
  isTimeKnown: draft.isTimeKnown,
  unit: draft.unit,
  route: draft.route,
  syringeMl: draft.syringeMl,
  syringeScale: draft.syringeScale,
  siteId: draft.siteId,
  note: fields.note,
});
