import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';

type OfferLinksProps = { isRestoring: boolean; isDisabled: boolean; onRestore(): void };

export function OfferLinks({ isRestoring, isDisabled, onRestore }: OfferLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkProps = { variant: 'text', isCompact: true, isDisabled } as const;
  return (
    <View style={styles.links}>
      <Button
        {...linkProps}
        label={t('paywall.restore')}
        isBusy={isRestoring}
        onPress={onRestore}
      />
      {/* The two legal links wrap together. */}
      <View style={styles.links}>
        <Button
          {...linkProps}
          label={t('paywall.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          {...linkProps}
          label={t('paywall.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
