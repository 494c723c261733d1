import { useTranslation } from 'react-i18next';

import { countCharacters } from '../../types/fields';
import { AppText } from '../content/AppText';

const VISIBLE_FROM_RATIO = 0.8;

type CharacterCounterProps = { text: string; limit: number };

export function CharacterCounter({ text, limit }: CharacterCounterProps) {
  const { t } = useTranslation();
  const used = countCharacters(text);
  if (used < limit * VISIBLE_FROM_RATIO) return null;

  return (
    <AppText variant="caption" color={used > limit ? 'danger' : 'textSecondary'} isTabular>
      {t('ui.characterCount', { used, limit })}
    </AppText>
  );
}
