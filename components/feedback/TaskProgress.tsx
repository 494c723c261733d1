import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';

const BAR_HEIGHT = 6;

type TaskProgressProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

export function TaskProgress({ label, fraction }: TaskProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {t('export.percent', { percent })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  texts: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
