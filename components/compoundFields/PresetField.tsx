import { View } from 'react-native';

import { PRESET_KEYS } from '../../constants/presets';
import { useFormatter } from '../../hooks/useFormatter';
import type { PresetKey } from '../../types/compound';
import { RadioRow } from '../rows/RadioRow';
import { RowGroup } from '../rows/RowGroup';

type PresetFieldProps = {
  presetKey: PresetKey | null;
  onChange(presetKey: PresetKey | null): void;
};

export function PresetField({ presetKey, onChange }: PresetFieldProps) {
  const { t } = useFormatter();
  return (
    <View role="radiogroup" aria-label={t('routines.compound.preset')}>
      <RowGroup>
        {[...PRESET_KEYS, null].map((key) => (
          <RadioRow
            key={key ?? 'custom'}
            label={key ? t(`format.preset.${key}`) : t('routines.compound.customPreset')}
            isSelected={key === presetKey}
            onPress={() => onChange(key)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
