import { View } from 'react-native';

import type { Option, SingleChoiceProps } from '../controls/option';
import { RadioRow } from './RadioRow';
import type { RowContentProps } from './RowContent';
import { RowGroup } from './RowGroup';

type RadioRowGroupProps<Value> = Omit<SingleChoiceProps<Value>, 'options'> & {
  options: readonly (Option<Value> & Pick<RowContentProps, 'icon' | 'caption'>)[];
};

export function RadioRowGroup<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: RadioRowGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <RowGroup>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            label={option.label}
            icon={option.icon}
            caption={option.caption}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
