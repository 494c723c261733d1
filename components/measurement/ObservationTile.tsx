import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import TestTube from 'lucide-react-native/icons/test-tube';

import { MEASUREMENT_COLOR } from '../../constants/measurementPresets';
import type { MeasurementPresetKey } from '../../types/measurement';
import { isMeasurement, type Observation } from '../../types/observation';
import type { IconComponent } from '../content/Icon';
import { IconTile } from '../content/IconTile';

const ICONS: Partial<Record<MeasurementPresetKey, IconComponent>> = { weight: Scale, waist: Ruler };

export function ObservationTile({ observation }: { observation: Observation }) {
  if (!isMeasurement(observation)) return <IconTile icon={NotebookPen} tone="slate" size="small" />;
  const icon = (observation.presetKey && ICONS[observation.presetKey]) ?? TestTube;
  return <IconTile icon={icon} tone={MEASUREMENT_COLOR} size="small" />;
}
