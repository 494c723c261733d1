import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Sheet, SHEET_ROWS_STYLE } from '../../../components/overlays/Sheet';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { RoutineStock } from '../../../domain/supplies/routineStock';
import { useToday } from '../../../hooks/useToday';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import type { Vial } from '../../../types/vial';
import { formatVialLabel } from '../../../utils/format/vialText';

type SealedVialSheetProps = {
  stock: RoutineStock;
  isOpen: boolean;
  onClose(): void;
  onOpenVial(vial: Vial): void;
  onAddRefill(): void;
};

export function SealedVialSheet(props: SealedVialSheetProps) {
  const { stock, isOpen, onClose, onOpenVial, onAddRefill } = props;
  const { compound, refills, sealedVials } = stock;
  const formatter = useVialFormatter(compound.id);
  const { t, formatCompoundName } = formatter;
  const navigation = useNavigation();
  const today = useToday();
  const [nextVial] = sealedVials;

  const closeBefore = (runAction: () => void) => () => {
    onClose();
    runAction();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={formatCompoundName(compound)}>
      <View style={SHEET_ROWS_STYLE}>
        <RowGroup>
          {refills.map(({ label, vialIds }) => (
            <Row
              key={vialIds[0]}
              label={t('supplies.sealedCount', { count: vialIds.length })}
              caption={formatVialLabel(label, today, formatter)}
              onPress={closeBefore(() =>
                navigation.navigate('RefillForm', { compoundId: compound.id, vialId: vialIds[0] }),
              )}
            />
          ))}
        </RowGroup>
      </View>
      {nextVial && (
        <Button
          label={t('supplies.openNext')}
          icon={PackageOpen}
          onPress={closeBefore(() => onOpenVial(nextVial))}
        />
      )}
      <Button
        label={t('supplies.refill.add')}
        icon={Plus}
        variant="tinted"
        onPress={closeBefore(onAddRefill)}
      />
    </Sheet>
  );
}
