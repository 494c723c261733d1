import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Icon } from '../content/Icon';
import { describeRow, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from '../controls/Touchable';

type RadioRowProps = Omit<RowContentProps, 'trailing' | 'isDanger'> & {
  isSelected: boolean;
  onPress(): void;
};

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={describeRow(content)}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <RowContent
        {...content}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'primary' : 'outline'}
          />
        }
      />
    </Touchable>
  );
}
