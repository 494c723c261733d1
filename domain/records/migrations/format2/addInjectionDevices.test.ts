import { addInjectionDevices } from './addInjectionDevices';

test('format 1 records have an ml scale and are no pens', () => {
  const collections = { compounds: [{ defaultSyringeMl: 1 }], logs: [{ syringeMl: 3 }] };
  expect(addInjectionDevices(collections, {})).toEqual({
    compounds: [{ defaultSyringeMl: 1, defaultSyringeScale: 'ml', isPen: false }],
    logs: [{ syringeMl: 3, syringeScale: 'ml' }],
  });
});
