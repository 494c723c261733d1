import Package from 'lucide-react-native/icons/package';
import Syringe from 'lucide-react-native/icons/syringe';

import type { IconComponent } from '../content/Icon';

/** "Syringe" and "needle" in the app's languages. A supply has a name but no kind. */
const SYRINGE_NAME_PATTERN = /s[ye]ring|jering|spritze|needle|nadel|kanüle|aguja|aiguille|agulha/i;

export const getSupplyIcon = (name: string): IconComponent =>
  SYRINGE_NAME_PATTERN.test(name) ? Syringe : Package;
