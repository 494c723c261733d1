import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Card } from './Card';
import { Icon, type IconComponent } from '../content/Icon';
import { StackScreen } from './StackScreen';

type Section = { title: string; text: string };

type LegalDocumentProps = {
  title: string;
  icon: IconComponent;
  summary: Section;
  sections: Section[];
};

export function LegalDocument({ title, icon, summary, sections }: LegalDocumentProps) {
  return (
    <StackScreen title={title}>
      <Card fill="primaryTint" style={styles.summary}>
        <View style={styles.summaryHeader}>
          <Icon icon={icon} color="primary" />
          <AppText role="heading" variant="cardTitle" color="primary" style={styles.summaryTitle}>
            {summary.title}
          </AppText>
        </View>
        <AppText>{summary.text}</AppText>
      </Card>
      <Card style={styles.sections}>
        {sections.map((section) => (
          <View key={section.title} style={styles.section}>
            <AppText role="heading" variant="cardTitle">
              {section.title}
            </AppText>
            <AppText color="textSecondary">{section.text}</AppText>
          </View>
        ))}
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  summaryHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summaryTitle: { flex: 1 },
  sections: { gap: SPACING.xl },
  section: { gap: SPACING.xs },
});
