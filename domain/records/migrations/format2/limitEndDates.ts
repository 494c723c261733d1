import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

const LAST_DATE = '2099-12-31';
const OptionalDateSchema = v.nullable(v.pipe(v.string(), v.isoDate()));

const VialSchema = v.object({ expiresAt: OptionalDateSchema });
const TimingSchema = v.object({ endDate: OptionalDateSchema });
const ScheduleSchema = v.object({ ...TimingSchema.entries, revisions: v.array(v.unknown()) });

const limitDate = (date: string | null) => (date && date > LAST_DATE ? LAST_DATE : date);

const limitTiming = ({ endDate }: v.InferInput<typeof TimingSchema>) => ({
  endDate: limitDate(endDate),
});

/** Format 1's pickers had no upper bound, and a backup with a date after `LAST_DATE` is refused. */
export const limitEndDates: MigrationStep = ({ vials, schedules }) => ({
  vials: updateRecords(vials, VialSchema, ({ expiresAt }) => ({ expiresAt: limitDate(expiresAt) })),
  schedules: updateRecords(schedules, ScheduleSchema, (schedule) => ({
    ...limitTiming(schedule),
    revisions: updateRecords(schedule.revisions, TimingSchema, limitTiming),
  })),
});
