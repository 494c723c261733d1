import { Banner } from '../../../components/feedback/Banner';
import { hasEnoughLeft } from '../../../domain/logs/logVial';
import type { VialSelection } from '../../../domain/logs/vialSelection';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import type { LocalDate } from '../../../types/fields';
import { joinDetails } from '../../../utils/format/joinDetails';
import {
  formatMissingVial,
  formatVialConcentration,
  formatVialLabel,
} from '../../../utils/format/vialText';
import type { UpdateLogDraft } from '../useLogDraft';
import { useVialChoice } from '../useVialChoice';

type VialBannersProps = {
  compoundId: string;
  selection: VialSelection;
  logDate: LocalDate;
  /** The volume and the dead space. Null until there is an amount. */
  drawnMl: number | null;
  onChange: UpdateLogDraft;
};

/** Says when the vial is expired or too low for the log, and offers the next one. */
export function VialBanners(props: VialBannersProps) {
  const { compoundId, selection, logDate, drawnMl, onChange } = props;
  const { statusWithoutLog: status, spareVial, sealedVials, vialToReplace } = selection;
  const { today } = selection.context;
  const formatter = useVialFormatter(compoundId);
  const { t, formatNumber, formatNearbyDate, formatVialRemainder } = formatter;
  const { chooseVial, openSealedVial, addVial } = useVialChoice(compoundId, onChange);

  const [sealedVial] = sealedVials;
  const sealedOffer = sealedVial && {
    text: joinDetails([
      t('supplies.sealedCount', { count: sealedVials.length }),
      formatVialLabel(sealedVial, today, formatter),
    ]),
    actionLabel: t('supplies.openNext'),
    onPress: () => openSealedVial(sealedVial),
  };

  if (vialToReplace) {
    return (
      <Banner
        title={formatMissingVial(vialToReplace, formatter)}
        text={t('logForm.vial.noUsableVial')}
        actionLabel={t('logForm.vial.add')}
        onPress={addVial}
        {...sealedOffer}
      />
    );
  }
  if (!status) {
    return selection.isPreselected && sealedOffer ? (
      <Banner tone="info" title={t('vials.noneOpen')} {...sealedOffer} />
    ) : null;
  }

  const spareOffer = spareVial && {
    text: t('logForm.vial.spare', {
      details: joinDetails([
        formatVialRemainder(spareVial),
        formatVialConcentration(spareVial.vial, formatter),
      ]),
    }),
    actionLabel: t('logForm.vial.useSpare'),
    onPress: () => chooseVial(spareVial.vial.id),
  };
  const { useByDate, remainingAmount } = status;
  const { takenAtMs, isPreselected } = selection;
  const exceedsRemainder = drawnMl !== null && !hasEnoughLeft(status, { takenAtMs, drawnMl });
  // Independent of the typed amount, so that the banner does not come and go with each digit.
  const isBelowLastDose = isPreselected && !hasEnoughLeft(status, { takenAtMs, drawnMl: null });
  const shortageKey = exceedsRemainder ? 'exceedsRemainder' : 'belowLastDose';
  return (
    <>
      {useByDate !== null && useByDate < logDate && (
        <Banner
          title={t('logForm.vial.expiredOn', {
            date: formatNearbyDate(useByDate, today, 'dayMonth'),
          })}
          text={t('logForm.vial.checkLabel')}
        />
      )}
      {(exceedsRemainder || isBelowLastDose) && (
        <Banner
          title={t(`logForm.vial.${shortageKey}`, { volume: formatNumber(remainingAmount, 2) })}
          text={exceedsRemainder ? t('logForm.vial.countsAsEmpty') : undefined}
          {...(spareOffer ?? sealedOffer)}
        />
      )}
    </>
  );
}
