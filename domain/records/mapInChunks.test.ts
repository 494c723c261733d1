import range from 'lodash/range';

import { mapInChunks } from './mapInChunks';

test('maps every item in order', async () => {
  expect(await mapInChunks(range(1001), (item) => item + 1)).toEqual(range(1, 1002));
});

test('reports progress after each chunk', async () => {
  const fractions = [];

  await mapInChunks(range(2000), String, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});
