import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';

const ACTION_WIDTH = 72;

type SwipeToDeleteProps = {
  /** A list recycles this component for other items, which must start closed. */
  itemId: string;
  /** The row stays open until the promise settles. */
  onDelete(): Promise<unknown>;
  children: ReactNode;
};

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  async function handleOpen() {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      onSwipeableWillOpen={handleOpen}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={Trash} color="onDanger" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: RADIUS.card },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
