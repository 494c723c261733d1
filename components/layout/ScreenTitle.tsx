import { View } from 'react-native';

import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../content/AppText';

type ScreenTitleProps = {
  title: string;
  eyebrow?: string;
  /** Shrinks the title to one line, beside a header's buttons. */
  isSingleLine?: boolean;
};

export function ScreenTitle({ title, eyebrow, isSingleLine }: ScreenTitleProps) {
  return (
    <View>
      {eyebrow ? (
        <AppText
          variant="label"
          weight="medium"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        >
          {eyebrow}
        </AppText>
      ) : null}
      <AppText
        role="heading"
        variant="title"
        adjustsFontSizeToFit={isSingleLine}
        numberOfLines={isSingleLine ? 1 : undefined}
      >
        {title}
      </AppText>
    </View>
  );
}
