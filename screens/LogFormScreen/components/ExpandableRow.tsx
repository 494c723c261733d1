import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/content/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { describeRow, RowContent, type RowContentProps } from '../../../components/rows/RowContent';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

type ExpandableRowProps = PropsWithChildren<Pick<RowContentProps, 'icon' | 'label' | 'value'>>;

/** A tap shows `children` in a panel below the row. */
export function ExpandableRow({ children, ...row }: ExpandableRowProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={describeRow(row)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          {...row}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronRight} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && <View style={styles.panel}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.panel,
  },
}));
