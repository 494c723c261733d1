import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './themeContext';

/** Returns a hook whose style sheet is created on first use, once per colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(defineStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
