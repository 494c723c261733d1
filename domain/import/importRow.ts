import type { Syringe } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import type { Measurement } from '../../types/measurement';
import type { Note } from '../../types/note';
import type { RecordTime } from '../../types/recordTime';
import type { TimingDraft } from '../schedules/timingDraft';
import type { Vocabulary } from './vocabulary';

export type ImportContext = { nowMs: number; timeZone: string; vocabulary: Vocabulary };

/** `rowNumber` counts from 1, as a spreadsheet does. `sheetName` is set in a file of several sheets. */
export type RowPosition = { sheetName: string | null; rowNumber: number };

export type InjectionRow = Pick<
  InjectionLog,
  | 'amountText'
  | 'unit'
  | 'amountMg'
  | 'concentrationMgPerMl'
  | 'route'
  | 'syringeMl'
  | 'syringeScale'
  | 'note'
> & {
  type: 'injection';
  position: RowPosition;
  time: RecordTime;
  /** Empty where the file names none, as is `siteName`. */
  compoundName: string;
  /** Null where the format does not say. */
  isHormone: boolean | null;
  siteName: string;
};

export type MeasurementRow = {
  type: 'measurement';
  position: RowPosition;
  time: RecordTime;
  fields: Pick<Measurement, 'presetKey' | 'name' | 'comparator' | 'value' | 'unit'>;
};

export type NoteRow = {
  type: 'note';
  position: RowPosition;
  time: RecordTime;
  fields: Pick<Note, 'kind' | 'text' | 'severity'>;
};

/** These leave out a row that was understood. Every other reason means that it is unreadable. */
const EXCLUSION_REASONS = ['notTaken', 'notInjection', 'excluded', 'noTable'] as const;

export type OmissionReason =
  | (typeof EXCLUSION_REASONS)[number]
  | 'noDate'
  | 'notADate'
  | 'futureDate'
  | 'noAmount'
  | 'notAnAmount'
  | 'noMg'
  | 'notANumber'
  | 'tooLong'
  | 'tooManyNames'
  | 'extraCells'
  | 'malformed';

/** `text` is what the file has where the reason applies. */
export type OmittedRow = {
  type: 'omitted';
  position: RowPosition;
  reason: OmissionReason;
  text: string;
};

/** What every reader turns its format into. One row of a file can give several. */
export type ImportRow = InjectionRow | MeasurementRow | NoteRow | OmittedRow;

/** The timing that another app had for a compound. It is only offered, and holds no amount. */
export type ScheduleOffer = { compoundName: string; draft: TimingDraft };

export const NO_SYRINGE: Syringe = { syringeMl: null, syringeScale: 'ml' };

export const omitRow = (position: RowPosition, reason: OmissionReason, text = ''): OmittedRow => ({
  type: 'omitted',
  position,
  reason,
  text,
});

/** Null `fields` mean that `text` is no number. */
export const toMeasurementRow = (
  base: Pick<MeasurementRow, 'position' | 'time'>,
  fields: MeasurementRow['fields'] | null,
  text: string,
): ImportRow =>
  fields ? { type: 'measurement', ...base, fields } : omitRow(base.position, 'notANumber', text);

export const isUnreadable = ({ reason }: OmittedRow): boolean =>
  !EXCLUSION_REASONS.some((exclusionReason) => exclusionReason === reason);
