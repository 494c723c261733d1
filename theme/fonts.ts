import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Figtree_400Regular,
  [FONT_FAMILIES.medium]: Figtree_500Medium,
  [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
  [FONT_FAMILIES.bold]: Figtree_700Bold,
};
