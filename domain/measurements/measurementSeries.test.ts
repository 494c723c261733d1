import { buildMeasurement } from '../../dev/sampleData/recordBuilders';
import { listMeasurementSeries } from './measurementSeries';

const listValues = (fieldsList) =>
  listMeasurementSeries(fieldsList.map((fields) => buildMeasurement(fields))).map(
    ({ measurements }) => measurements.map(({ value }) => value),
  );

test('keeps different units of one name apart', () => {
  expect(listValues([{ value: 712 }, { value: 24, unit: 'nmol/l' }])).toEqual([[712], [24]]);
});

test('lists the results of one draw in the order entered', () => {
  const results = [
    { name: 'Ferritin', value: 1 },
    { name: 'Albumin', value: 2 },
  ];
  expect(listValues(results)).toEqual([[1], [2]]);
});

test('ignores the case of a name and a unit', () => {
  const results = [
    { name: 'Ferritin', unit: 'ng/mL', value: 1 },
    { name: 'ferritin', unit: 'ng/ml', value: 2 },
  ];
  expect(listValues(results)).toEqual([[1, 2]]);
});

test('orders results by when they were taken', () => {
  const results = [
    { value: 2, takenAt: '2027-01-07T07:00:00.000Z' },
    { value: 1, takenAt: '2026-11-12T07:00:00.000Z' },
  ];
  expect(listValues(results)).toEqual([[1, 2]]);
});
