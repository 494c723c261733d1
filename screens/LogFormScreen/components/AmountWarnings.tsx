import { Banner } from '../../../components/feedback/Banner';
import { exceedsSyringe, isLikelyVolume } from '../../../domain/logs/amountWarnings';
import type { Amount } from '../../../domain/logs/logDraft';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { SyringeMl } from '../../../types/compound';

/** The "1" of "100" is too small as well, so that warning waits for a pause in typing. */
const TYPING_PAUSE_MS = 500;

type AmountWarningsProps = {
  /** Null while the typed amount is empty or invalid. */
  amount: Amount | null;
  syringeMl: SyringeMl | null;
  usualAmountMg: number | null;
};

/** The warnings about a hormone amount. Neither prevents saving. */
export function AmountWarnings({ amount, syringeMl, usualAmountMg }: AmountWarningsProps) {
  const { t, formatNumber, formatVolume } = useFormatter();
  const isTooSmall = amount !== null && isLikelyVolume(amount, usualAmountMg);
  const hasTypingPaused = useDebouncedValue(isTooSmall, TYPING_PAUSE_MS);

  function formatWarning(): string | null {
    if (isTooSmall && hasTypingPaused) return t('logForm.amountInMg');
    if (!amount?.volumeMl || !syringeMl || !exceedsSyringe(amount.volumeMl, syringeMl)) return null;
    return t('logForm.exceedsSyringe', {
      volume: formatVolume(amount.volumeMl),
      size: formatNumber(syringeMl),
    });
  }

  const warning = formatWarning();
  useAnnouncement(warning);
  return warning && <Banner title={warning} text={t('logForm.checkAmount')} />;
}
