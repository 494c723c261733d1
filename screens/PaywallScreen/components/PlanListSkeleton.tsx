import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';

/** Has the height of the loaded list, so that the buttons below it do not move. */
export function PlanListSkeleton() {
  const { t } = useTranslation();
  return (
    <>
      <PlanOptionSkeleton />
      <PlanOptionSkeleton />
      <AppText role="status" variant="caption" color="textSecondary" align="center">
        {t('paywall.loading')}
      </AppText>
    </>
  );
}

function PlanOptionSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.option}>
      <View style={[styles.line, styles.name]} />
      <View style={[styles.line, styles.caption]} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { gap: SPACING.sm },
  line: { height: SPACING.lg, borderRadius: RADIUS.badge, backgroundColor: colors.divider },
  name: { width: '30%' },
  caption: { width: '55%' },
}));
