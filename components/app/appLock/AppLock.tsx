import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../../hooks/useAppStore';
import { selectIsConcealed } from '../../../store/actions/lockActions';
import { LockOverlay } from './LockOverlay';
import { LockScreen } from './LockScreen';

/**
 * After a locked launch `children` mount only on the first unlock. A later lock hides them without
 * unmounting, so that a form keeps its input.
 */
export function AppLock({ children }: PropsWithChildren) {
  const isLocked = useAppState((state) => state.isLocked);
  const isConcealed = useAppState(selectIsConcealed);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <>
      {/* Without `collapsable={false}`, each lock would move the screens to a new native parent. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isConcealed && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <LockOverlay>
          <LockScreen />
        </LockOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
