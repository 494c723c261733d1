import { Switch, type SwitchProps } from '../controls/Switch';
import { Touchable } from '../controls/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

type SwitchRowProps = Pick<RowContentProps, 'label' | 'icon' | 'caption'> &
  Omit<SwitchProps, 'accessibilityLabel'>;

/** A tap anywhere on the row toggles the switch, which is the control for a screen reader. */
export function SwitchRow({ label, icon, caption, ...switchProps }: SwitchRowProps) {
  const { isOn, onChange } = switchProps;
  return (
    <Touchable role="none" accessible={false} focusable={false} onPress={() => onChange(!isOn)}>
      <RowContent
        label={label}
        icon={icon}
        caption={caption}
        trailing={<Switch accessibilityLabel={label} {...switchProps} />}
      />
    </Touchable>
  );
}
