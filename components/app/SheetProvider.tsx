import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<(update: (count: number) => number) => void>(
  () => {},
);

/** Hides `children` from TalkBack while a sheet is open, because Android has no modal views. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        {/* Without `collapsable={false}`, each sheet would move the screens to a new native parent. */}
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling sheet as open while it is mounted. */
export function useOpenSheetRegistration(): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
