import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RootScreenProps } from '../navigation/routes';

type FileScreenProps = RootScreenProps<'Backup' | 'Import'>;

/** Calls `openLastFile` once where the other of Backup and Import has passed its file on. */
export function useHandedOverFile(openLastFile: () => void): void {
  const navigation = useNavigation<FileScreenProps['navigation']>();
  const opensLastFile = useRoute<FileScreenProps['route']>().params?.opensLastFile;
  const handleFile = useEffectEvent(() => {
    navigation.setParams({ opensLastFile: false });
    openLastFile();
  });

  useEffect(() => {
    if (opensLastFile) handleFile();
  }, [opensLastFile]);
}
