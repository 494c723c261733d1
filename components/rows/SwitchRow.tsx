import { RowContent, type RowContentProps } from './RowContent';
import { SwitchTrack } from '../controls/SwitchTrack';
import { Touchable } from '../controls/Touchable';

type SwitchRowProps = Pick<RowContentProps, 'label' | 'icon' | 'caption'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
};

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      accessibilityHint={content.caption}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}
