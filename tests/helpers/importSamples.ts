export const SPREADSHEET_TEXT = [
  'My shots',
  'Date,Time,Medication,Dose (mg),Site,Mood',
  '2026-10-05,08:10,Test C,50,Left thigh,good',
  '2026-10-12,08:30,Test C,50,R thigh,',
  '2026-10-19,,Test C,55,Calf,tired',
  'sometime in May,,Test C,50,,',
  '2026-10-26,,Test C,0.25 ml,,',
].join('\n');

export const AMBIGUOUS_DATES_TEXT = 'Date,Amount\n03/04/2026,4 mg\n10/04/2026,4 mg';

const MONA_MEDICATION = {
  molecule: '{"name":"estradiol","massUnit":"mg"}',
  administrationRoute: 'injection',
  ester: 'cypionate',
};

export const buildMonaIntake = (fields = {}) => ({
  ...MONA_MEDICATION,
  takenDateTime: '2027-01-10T02:30:00.000Z',
  takenTimeZone: 'America/Chicago',
  takenDose: '4.5',
  medicationSupplyItemId: 7,
  notes: null,
  placements: '[{"kind":"preset","preset":"rightButtock"}]',
  injectionType: 'intramuscular',
  ...fields,
});

export const buildMonaSchedule = (scheduling: object) => ({
  ...MONA_MEDICATION,
  dose: '4.5',
  startDate: '2027-01-01T00:00:00.000Z',
  scheduling: JSON.stringify(scheduling),
});

export const buildMonaBackup = (tables = {}, version = 27) =>
  JSON.stringify({
    metadata: { database_version: version },
    data: {
      medication_intakes: [buildMonaIntake()],
      medication_schedules: [
        buildMonaSchedule({
          type: 'dynamicInterval',
          intervalDays: 10,
          notificationTimes: ['21:5'],
        }),
      ],
      supply_items: [{ id: 7, dosePerUnit: '20' }],
      ...tables,
    },
  });

/** Each of `events` differs from a dose of B12 that was taken on 2026-10-01 at 09:00 UTC. */
export const buildMedTimerBackup = (events: object[]) =>
  JSON.stringify({
    events: {
      list: events.map((fields) => ({
        medicineName: 'B12',
        amount: 'one ampoule',
        status: 'TAKEN',
        remindedTimestamp: 1_790_841_600,
        processedTimestamp: 1_790_845_200,
        reminderType: 'TIME_BASED',
        ...fields,
      })),
    },
  });
