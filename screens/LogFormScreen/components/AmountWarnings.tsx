import { Banner } from '../../../components/feedback/Banner';
import { exceedsSyringe, isLikelyVolume } from '../../../domain/logs/amountWarnings';
import type { Amount } from '../../../domain/logs/logDraft';
import { getSyringeReading } from '../../../domain/logs/volume';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { Syringe } from '../../../types/compound';

/** The "1" of "100" is too small as well, so that warning waits for a pause in typing. */
const TYPING_PAUSE_MS = 500;

type AmountWarningsProps = {
  /** Null while the typed amount is empty or invalid. */
  amount: Amount | null;
  syringe: Syringe;
  usualAmountMg: number | null;
};

/** The warnings about a hormone amount. Neither prevents saving. */
export function AmountWarnings({ amount, syringe, usualAmountMg }: AmountWarningsProps) {
  const { t, formatNumber, formatSyringeUnits, formatVolume } = useFormatter();
  const isTooSmall = amount !== null && isLikelyVolume(amount, usualAmountMg);
  const hasTypingPaused = useDebouncedValue(isTooSmall, TYPING_PAUSE_MS);

  function formatWarning(): string | null {
    if (isTooSmall && hasTypingPaused) return t('logForm.amountInMg');
    const { syringeMl, syringeScale } = syringe;
    if (!amount || !syringeMl || !exceedsSyringe(amount, syringe)) return null;
    const reading = getSyringeReading(amount, syringeScale);
    return t('logForm.exceedsSyringe', {
      reading:
        syringeScale === 'u100'
          ? formatSyringeUnits(reading)
          : t('logForm.milliliters', { volume: formatVolume(reading) }),
      size: formatNumber(syringeMl),
    });
  }

  const warning = formatWarning();
  useAnnouncement(warning);
  return warning && <Banner title={warning} text={t('logForm.checkAmount')} />;
}
