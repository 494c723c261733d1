import { Banner } from '../../../components/feedback/Banner';
import { listLinkWarnings } from '../../../domain/logs/logVial';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import type { LocalDate } from '../../../types/fields';
import { useAddVial } from '../useAddVial';
import type { VialSelection } from '../useVialSelection';

type VialBannersProps = {
  compoundId: string;
  selection: VialSelection;
  logDate: LocalDate;
  volumeMl: number | null;
};

export function VialBanners({ compoundId, selection, logDate, volumeMl }: VialBannersProps) {
  const { replacementReason, statusWithoutLog } = selection;
  const { t, formatNumber, formatNearbyDate } = useFormatter();
  const today = useToday();
  const addVial = useAddVial(compoundId);

  if (replacementReason) {
    return (
      <Banner
        title={t(`logForm.vial.${replacementReason}Title`)}
        text={t('logForm.vial.noUsableVial')}
        actionLabel={t('logForm.vial.add')}
        onPress={addVial}
      />
    );
  }
  if (!statusWithoutLog) return null;

  return listLinkWarnings(statusWithoutLog, { date: logDate, volumeMl }).map((warning) =>
    warning.type === 'expired' ? (
      <Banner
        key={warning.type}
        title={t('logForm.vial.expiredOn', {
          date: formatNearbyDate(warning.expiresAt, today, 'dayMonth'),
        })}
        text={t('logForm.vial.checkLabel')}
      />
    ) : (
      <Banner
        key={warning.type}
        title={t('logForm.vial.exceedsRemainder', { volume: formatNumber(warning.remainingMl, 2) })}
        text={t('logForm.vial.countsAsEmpty')}
      />
    ),
  );
}
