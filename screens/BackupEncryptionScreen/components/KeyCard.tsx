import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { IconHeading } from '../../../components/content/IconHeading';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { listKeyGroups } from '../../../domain/backup/backupKey';
import { useServices } from '../../../hooks/useAppStore';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

/** Above this, four groups no longer fit a line of a 320-point screen. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.1;

export function KeyCard({ backupKey }: { backupKey: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();
  const { fontScale } = useWindowDimensions();
  const groups = listKeyGroups(backupKey);
  const groupWidth = fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';

  const copyKey = () =>
    submit(async () => {
      await services.copyText(groups.join(' '));
      showSnackbar({ message: t('recoveryKey.key.copied') });
    });

  return (
    <Card isHero style={styles.card}>
      <IconHeading
        icon={KeyRound}
        title={t('recoveryKey.key.title')}
        caption={t('recoveryKey.key.caption')}
      />
      <View style={styles.groups}>
        {groups.map((group, index) => (
          <AppText
            key={index}
            // A screen reader would otherwise say "1000" or "FACE" as a number or a word.
            accessibilityLabel={[...group].join(' ')}
            variant="heading"
            weight="semibold"
            align="center"
            isTabular
            style={{ width: groupWidth }}
          >
            {group}
          </AppText>
        ))}
      </View>
      <Button
        label={t('recoveryKey.key.copy')}
        icon={Copy}
        variant="tinted"
        isCompact
        onPress={copyKey}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.panel,
  },
}));
