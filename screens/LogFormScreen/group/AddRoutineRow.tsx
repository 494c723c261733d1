import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { getRoutineIcon } from '../../../components/routine/routineIcons';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';

type AddRoutineRowProps = { compounds: Compound[]; onAdd(compound: Compound): void };

export function AddRoutineRow({ compounds, onAdd }: AddRoutineRowProps) {
  const { t, formatCompoundName } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        label={t('logGroup.addAnother')}
        icon={Plus}
        variant="text"
        onPress={() => setIsPicking(true)}
        style={styles.button}
      />
      <ActionSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('logGroup.addAnother')}
        actions={compounds.map((compound) => ({
          label: formatCompoundName(compound),
          icon: getRoutineIcon(compound),
          tone: compound.color,
          onPress: () => onAdd(compound),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-start', paddingHorizontal: SPACING.lg, borderRadius: 0 },
});
