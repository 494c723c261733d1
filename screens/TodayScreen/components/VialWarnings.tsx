import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Banner } from '../../../components/feedback/Banner';
import { listVialWarnings, type VialWarning } from '../../../domain/history/today';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { findById } from '../../../store/recordLists';

export const VialWarnings = memo(function VialWarnings() {
  const navigation = useNavigation();
  const { t, formatCompoundName, formatRelativeDate, formatVialRemainder } = useFormatter();
  const today = useToday();
  const vials = useAppState((state) => state.vials);
  const compounds = useAppState((state) => state.compounds);
  const logIndex = useAppState((state) => state.logIndex);

  function formatWarning({ status, isLow, expiryDate }: VialWarning) {
    const name = formatCompoundName(findById(compounds, status.vial.compoundId));
    const date = expiryDate && formatRelativeDate(expiryDate, today, { isInline: true });
    if (!isLow) return { title: t('today.vial.expiring', { name, date }) };
    return {
      title: t('today.vial.low', { name, remainder: formatVialRemainder(status) }),
      text: date ? t('today.vial.alsoExpiring', { date }) : undefined,
    };
  }

  return listVialWarnings(vials, logIndex, today).map((warning) => {
    const vialId = warning.status.vial.id;
    return (
      <Banner
        key={vialId}
        {...formatWarning(warning)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Vials', params: { vialId } })}
      />
    );
  });
});
