import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Banner } from '../../../components/feedback/Banner';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { selectRoutineStocks, selectSupplyStatuses } from '../../../store/stockSelectors';
import { formatRunOut } from '../../../utils/format/vialText';
import { RoutineStockWarnings } from './RoutineStockWarnings';

/** The warnings about each routine's vials, then the counted supplies to reorder. */
export const StockWarnings = memo(function StockWarnings() {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const stocks = useAppState(selectRoutineStocks);
  const dueSupplies = useAppState(selectSupplyStatuses).filter(({ isReorderDue }) => isReorderDue);
  return (
    <>
      {stocks.map((stock) => (
        <RoutineStockWarnings key={stock.compound.id} stock={stock} />
      ))}
      {dueSupplies.map(({ supply, runOut }) => (
        <Banner
          key={supply.id}
          title={formatter.t('supplies.reorder.due', { name: supply.name })}
          text={runOut ? formatRunOut(runOut, { style: 'exact', today }, formatter) : undefined}
          onPress={() => navigation.navigate('SupplyCorrection', { supplyId: supply.id })}
        />
      ))}
    </>
  );
});
