import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Icon } from '../../../components/content/Icon';
import { IconTile } from '../../../components/content/IconTile';
import { Touchable } from '../../../components/controls/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import type { CompoundKind } from '../../../types/compound';

const KINDS = [
  { value: 'oil', icon: Droplet },
  { value: 'peptide', icon: FlaskConical },
] as const;

type KindQuestionProps = { kind: CompoundKind; onChange(kind: CompoundKind): void };

export function KindQuestion({ kind, onChange }: KindQuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('routines.setup.kindTitle')} style={styles.group}>
      {KINDS.map(({ value, icon }) => {
        const isSelected = value === kind;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={t(`format.kind.${value}`)}
            accessibilityHint={t(`routines.setup.${value}Caption`)}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            fill="card"
            style={[styles.card, isSelected && styles.selected]}
          >
            <IconTile icon={icon} tone="primary" />
            <View style={styles.texts}>
              <AppText variant="heading">{t(`format.kind.${value}`)}</AppText>
              <AppText color="textSecondary">{t(`routines.setup.${value}Caption`)}</AppText>
            </View>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.heroCard,
    borderWidth: SIZES.selectedBorder,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1, gap: SPACING.xs },
}));
