import { Banner } from '../../../components/feedback/Banner';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';

type ConcentrationBannerProps = { compound: Compound; concentrationMgPerMl: number | null };

/** Says why the volume uses another concentration than the compound's. */
export function ConcentrationBanner({ compound, concentrationMgPerMl }: ConcentrationBannerProps) {
  const { t, formatConcentration } = useFormatter();
  if (!concentrationMgPerMl || concentrationMgPerMl === compound.concentrationMgPerMl) return null;
  return (
    <Banner
      title={t('logForm.vial.earlierStrength', {
        concentration: formatConcentration(concentrationMgPerMl),
      })}
      text={t('logForm.vial.earlierStrengthText')}
    />
  );
}
