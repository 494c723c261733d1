import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { SupplyStatus } from '../../store/stockSelectors';
import { joinDetails } from '../../utils/format/joinDetails';
import { formatRunOut } from '../../utils/format/vialText';
import { AppText } from '../content/AppText';
import { IconTile } from '../content/IconTile';
import { StockRow } from './StockRow';
import { getSupplyIcon } from './supplyIcon';

export function SupplyRow({ status, onPress }: { status: SupplyStatus; onPress?(): void }) {
  const { supply, remainingCount, runOut, isReorderDue } = status;
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  return (
    <StockRow
      leading={
        <IconTile
          icon={getSupplyIcon(supply.name)}
          size="small"
          tone={isReorderDue ? 'warning' : 'slate'}
        />
      }
      title={supply.name}
      caption={joinDetails([
        isReorderDue ? t('supplies.reorder.badge') : null,
        runOut && formatRunOut(runOut, { style: 'exact', today }, formatter),
      ])}
      isCaptionWarning={isReorderDue}
      trailing={
        <AppText variant="heading" isTabular>
          {remainingCount}
        </AppText>
      }
      spokenValue={t('supplies.countLeft', { count: remainingCount })}
      onPress={onPress}
    />
  );
}
