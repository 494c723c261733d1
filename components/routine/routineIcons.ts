import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Syringe from 'lucide-react-native/icons/syringe';

import type { Compound } from '../../types/compound';
import type { IconComponent } from '../content/Icon';
import { PenIcon } from './PenIcon';

type OptionalCompound = Pick<Compound, 'isPen'> | null | undefined;

export const getRoutineIcon = (compound: OptionalCompound): IconComponent =>
  compound?.isPen ? PenIcon : Syringe;

export const getVialIcon = (compound: OptionalCompound): IconComponent =>
  compound?.isPen ? PenIcon : PillBottle;
