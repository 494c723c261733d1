import { addDays, getLocalDate } from '../../domain/time/localTime';
import type { Clock } from '../../services/clock';
import { generateRecords } from './generateRecords';
import { buildHormone, buildPeptide, buildPlannedAmount } from './recordBuilders';

/** A pen whose amount rises today, and a hormone that is drawn with an insulin syringe. */
export function createPlanUser(clock: Clock) {
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  const buildPlan = (firstDayOffset: number, amountTexts: string[]) =>
    amountTexts.map((amountText, index) =>
      buildPlannedAmount(addDays(today, firstDayOffset + 28 * index), amountText, {
        isInitial: index === 0,
      }),
    );
  const pen = buildPeptide({
    id: 'tirzepatide',
    name: 'Tirzepatide',
    defaultUnit: 'mg',
    isPen: true,
    plannedAmounts: buildPlan(-56, ['2.5', '5', '7.5', '10']),
  });
  const estradiol = buildHormone({
    id: 'estradiol',
    presetKey: 'ev',
    defaultRoute: 'SC',
    defaultSyringeMl: 0.3,
    defaultSyringeScale: 'u100',
    plannedAmounts: buildPlan(-29, ['4', '5']),
  });
  return generateRecords(
    [
      { compound: pen, timing: { startedDaysAgo: 56 }, dosesPerVial: 5, unloggedHourCount: 48 },
      {
        compound: estradiol,
        timing: { startedDaysAgo: 26, reminderTime: '20:00' },
        dosesPerVial: 50,
      },
    ],
    clock,
  );
}
