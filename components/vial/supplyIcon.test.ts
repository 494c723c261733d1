import Package from 'lucide-react-native/icons/package';
import Syringe from 'lucide-react-native/icons/syringe';

import { getSupplyIcon } from './supplyIcon';

test.each(['Syringes, 1 ml', '25G needles', 'Insulinspritzen', 'Jeringas', 'Seringues', 'Agulhas'])(
  '%s has the syringe icon',
  (name) => {
    expect(getSupplyIcon(name)).toBe(Syringe);
  },
);

test('any other supply has the package icon', () => {
  expect(getSupplyIcon('Alcohol wipes')).toBe(Package);
});
