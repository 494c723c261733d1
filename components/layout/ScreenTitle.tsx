import { View } from 'react-native';

import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../content/AppText';

type ScreenTitleProps = { title: string; eyebrow?: string };

export function ScreenTitle({ title, eyebrow }: ScreenTitleProps) {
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
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
}
