import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/content/Icon';
import { Button } from '../../../components/controls/Button';
import { RowGroup } from '../../../components/rows/RowGroup';
import { PenDrawing } from '../../../components/vial/PenDrawing';
import { StockRow } from '../../../components/vial/StockRow';
import { VialCard } from '../../../components/vial/VialCard';
import { VialDrawing } from '../../../components/vial/VialDrawing';
import type { RoutineStock } from '../../../domain/supplies/routineStock';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { useVialCommands } from '../../../hooks/useVialCommands';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { selectVialForecasts } from '../../../store/stockSelectors';
import { SPACING } from '../../../theme/metrics';
import { formatMissingVial, formatRoutineRunOut } from '../../../utils/format/vialText';
import { SealedVialSheet } from './SealedVialSheet';

type RoutineStockCardProps = { stock: RoutineStock; onPressVial(vialId: string): void };

/** A routine's open vials, above one row for its sealed ones and its run-out date. */
export function RoutineStockCard({ stock, onPressVial }: RoutineStockCardProps) {
  const { compound, usableVials, sealedVials, refills, vialToOpen, vialToReplace } = stock;
  const formatter = useVialFormatter(compound.id);
  const { t, formatCompoundName } = formatter;
  const navigation = useNavigation();
  const today = useToday();
  const { openVial } = useVialCommands(compound.id);
  const forecast = useAppState((state) => selectVialForecasts(state)[compound.id]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatCompoundName(compound);
  const Drawing = compound.isPen ? PenDrawing : VialDrawing;
  const runOutText =
    forecast?.runOut && formatRoutineRunOut(stock, forecast.runOut, today, formatter);
  const runOutProps = { caption: runOutText, isCaptionWarning: forecast?.isReorderDue };
  const noVialText = formatMissingVial(vialToReplace, formatter);
  const addRefill = () => navigation.navigate('RefillForm', { compoundId: compound.id });
  const refillButton = (
    <Button
      label={t('supplies.refill.add')}
      accessibilityLabel={`${t('supplies.refill.add')}, ${name}`}
      variant="tinted"
      isCompact
      onPress={addRefill}
    />
  );

  if (usableVials.length === 0 && refills.length === 0) {
    return (
      <RowGroup>
        <StockRow title={name} caption={noVialText} trailing={refillButton} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {usableVials.length === 0 && <StockRow title={name} caption={noVialText} />}
      {usableVials.map((status, index) => (
        <VialCard
          key={status.vial.id}
          status={status}
          isReorderDue={index === 0 && forecast?.isReorderDue}
          onPress={() => onPressVial(status.vial.id)}
        />
      ))}
      {refills.length === 0 ? (
        <StockRow title={t('supplies.noneSealed')} trailing={refillButton} {...runOutProps} />
      ) : (
        <View>
          <StockRow
            leading={<Drawing fillRatio={1} liquidColor={compound.color} size="small" />}
            title={
              sealedVials.length > 0
                ? t('supplies.sealedCount', { count: sealedVials.length })
                : t('supplies.sealedExpired')
            }
            trailing={<Icon icon={ChevronRight} color="textSecondary" />}
            onPress={() => setIsSheetOpen(true)}
            {...runOutProps}
          />
          {vialToOpen && (
            <Button
              label={t('supplies.openNext')}
              accessibilityLabel={`${t('supplies.openNext')}, ${name}`}
              icon={PackageOpen}
              variant="tinted"
              onPress={() => openVial(vialToOpen)}
              style={styles.openButton}
            />
          )}
          <SealedVialSheet
            stock={stock}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
            onOpenVial={openVial}
            onAddRefill={addRefill}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  openButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
