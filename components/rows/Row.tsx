import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '../content/Icon';
import { describeRow, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from '../controls/Touchable';

type RowProps = RowContentProps & {
  onPress?(): void;
  /** Defaults to true on a pressable row that is not `isDanger`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
};

export function Row({ onPress, hasChevron, isDisabled, ...content }: RowProps) {
  if (!onPress) return <RowContent {...content} />;

  const isChevronVisible = hasChevron ?? !content.isDanger;
  return (
    <Touchable aria-label={describeRow(content)} disabled={isDisabled} onPress={() => onPress()}>
      <RowContent
        trailing={isChevronVisible && <Icon icon={ChevronRight} color="textSecondary" />}
        {...content}
      />
    </Touchable>
  );
}
