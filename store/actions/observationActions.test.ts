import { buildMeasurement, buildNote } from '../../dev/sampleData/recordBuilders';
import { startPhone } from '../../tests/helpers/phones';

async function startPhoneWithRecords() {
  const phone = await startPhone();
  await phone.actions.saveObservations('measurements', [buildMeasurement({ comparator: '<' })]);
  await phone.actions.saveObservations('notes', [buildNote({ isTimeKnown: false })]);
  return phone;
}

test('a backup brings measurements and notes to another phone', async () => {
  const oldPhone = await startPhoneWithRecords();
  const { measurements, notes } = oldPhone.getState();
  const backup = await oldPhone.makeBackup();
  const newPhone = await startPhone();

  await newPhone.restore(backup);

  expect(newPhone.getState()).toMatchObject({ measurements, notes });
});

test('saving the same result twice stores one', async () => {
  const { actions, getState } = await startPhoneWithRecords();

  await actions.saveObservations('measurements', [buildMeasurement({ value: 721 })]);

  expect(getState().measurements).toMatchObject([{ value: 721 }]);
});

test('a deletion that was undone does not return with a backup made in between', async () => {
  const phone = await startPhoneWithRecords();
  const { notes } = phone.getState();
  await phone.actions.deleteObservations('notes', ['note-1']);
  const backup = await phone.makeBackup();
  await phone.actions.saveObservations('notes', notes);

  await phone.restore(backup);

  expect(phone.getState().notes).toMatchObject([{ id: 'note-1' }]);
});
