import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from '../content/Icon';
import { Touchable } from '../controls/Touchable';
import { describeRow, RowContent, type RowContentProps } from './RowContent';

type CheckboxRowProps = Pick<RowContentProps, 'label' | 'caption'> & {
  isChecked: boolean;
  onPress(): void;
};

export function CheckboxRow({ isChecked, onPress, ...content }: CheckboxRowProps) {
  const icon = (
    <Icon icon={isChecked ? SquareCheck : Square} color={isChecked ? 'primary' : 'outline'} />
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={describeRow(content)}
      aria-checked={isChecked}
      onPress={() => onPress()}
    >
      <RowContent {...content} trailing={icon} />
    </Touchable>
  );
}
