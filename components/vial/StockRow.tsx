import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { joinSpokenDetails } from '../../utils/format/joinDetails';
import { AppText } from '../content/AppText';
import { Touchable } from '../controls/Touchable';
import { rowStyles } from '../rows/rowStyles';

/** `trailing` goes below the text where it would leave less than this. */
const MIN_TEXT_WIDTH = 120;

type StockRowProps = {
  title: string;
  caption?: string | null;
  isCaptionWarning?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What `trailing` says, for screen readers. */
  spokenValue?: string;
  /** Makes the whole row one button, which must then hold no other control. */
  onPress?(): void;
};

/** A routine's sealed vials or a counted supply, with how long they last. */
export function StockRow(props: StockRowProps) {
  const { title, caption, isCaptionWarning, leading, trailing, spokenValue, onPress } = props;
  const { fontScale } = useWindowDimensions();
  const content = (
    <View style={rowStyles.row}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[rowStyles.content, styles.content]}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText weight="semibold">{title}</AppText>
          {caption ? (
            <AppText
              variant="caption"
              weight={isCaptionWarning ? 'semibold' : 'regular'}
              color={isCaptionWarning ? 'warning' : 'textSecondary'}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={joinSpokenDetails([title, spokenValue, caption])}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leading: { paddingVertical: SPACING.md },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
