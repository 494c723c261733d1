import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { RadioRowGroup } from '../../components/rows/RadioRowGroup';
import { StackScreen } from '../../components/layout/StackScreen';
import { LANGUAGE_NAMES } from '../../constants/languageNames';
import { useSetting } from '../../hooks/useSetting';
import { useSnackbar } from '../../hooks/useSnackbar';
import { LANGUAGES } from '../../types/settings';

export function LanguageScreen() {
  const { t } = useTranslation();
  const [language, saveLanguage] = useSetting('language');
  const showSnackbar = useSnackbar();

  function changeLanguage(nextLanguage: typeof language): void {
    // A visible snackbar holds text in the previous language.
    showSnackbar(null);
    void saveLanguage(nextLanguage);
  }

  return (
    <StackScreen title={t('settings.language.title')}>
      <RadioRowGroup
        accessibilityLabel={t('settings.language.title')}
        options={[
          { value: 'system', label: t('settings.system'), caption: t('settings.followsPhone') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={changeLanguage}
      />
      <Banner
        tone="info"
        title={t('settings.language.noteTitle')}
        text={t('settings.language.note')}
      />
    </StackScreen>
  );
}
