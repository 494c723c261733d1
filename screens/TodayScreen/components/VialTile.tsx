import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/content/AppText';
import { PenDrawing } from '../../../components/vial/PenDrawing';
import { VialDrawing } from '../../../components/vial/VialDrawing';
import { isUntracked, type RoutineStock } from '../../../domain/supplies/routineStock';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import { joinSpokenDetails } from '../../../utils/format/joinDetails';
import { applyPenWording } from '../../../utils/format/penWording';
import { SummaryTile } from './SummaryTile';

export function VialTile({ stock }: { stock: RoutineStock }) {
  const { t, formatNumber, formatVialRemainder } = applyPenWording(useFormatter(), stock.compound);
  const navigation = useNavigation();
  const navigateWithinLimits = useLimitedNavigation();
  const { compound, usableVials, sealedVials } = stock;
  const Drawing = compound.isPen ? PenDrawing : VialDrawing;
  const [vial] = usableVials;
  const sealedText =
    sealedVials.length > 0 && `+ ${t('supplies.sealedCount', { count: sealedVials.length })}`;
  const missingText = t(isUntracked(stock) ? 'today.tile.add' : 'vials.noneOpen');

  const openStock = () =>
    isUntracked(stock)
      ? navigateWithinLimits({ name: 'VialForm', params: { compoundId: compound.id } })
      : navigation.navigate('Tabs', { screen: 'Vials' });

  return (
    <SummaryTile
      label={t('logForm.vial.label')}
      spokenValue={joinSpokenDetails([vial ? formatVialRemainder(vial) : missingText, sealedText])}
      leading={
        <Drawing
          size="medium"
          fillRatio={vial ? vial.remainingAmount / vial.totalAmount : 0}
          liquidColor={compound.color}
        />
      }
      onPress={openStock}
    >
      {vial ? (
        <AppText variant="figure" isTabular>
          {formatNumber(vial.remainingAmount, vial.unit === 'ml' ? 2 : 0)}{' '}
          <AppText color="textSecondary">
            {vial.unit === 'ml' ? 'ml' : t('today.tile.doses', { count: vial.remainingAmount })}
          </AppText>
        </AppText>
      ) : (
        <AppText variant="cardTitle" color={isUntracked(stock) ? 'primary' : 'text'}>
          {missingText}
        </AppText>
      )}
      {sealedText && (
        <AppText variant="caption" color="textSecondary">
          {sealedText}
        </AppText>
      )}
    </SummaryTile>
  );
}
