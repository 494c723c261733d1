import compact from 'lodash/compact';

import { Banner } from '../../../components/feedback/Banner';
import { findVialChange } from '../../../domain/supplies/vialChange';
import type { VialSelection } from '../../../domain/logs/vialSelection';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { formatVialChange } from '../../../utils/format/vialText';

type VialChangeBannerProps = {
  compoundId: string;
  selection: VialSelection;
  concentrationMgPerMl: number | null;
};

/** Says when a new log's preselected vial, or its concentration, differs from the last log's. */
export function VialChangeBanner(props: VialChangeBannerProps) {
  const { compoundId, selection, concentrationMgPerMl } = props;
  const { vialId, statuses, context, isPreselected, isEarlierVial } = selection;
  const formatter = useVialFormatter(compoundId);
  const change = findVialChange({ compoundId, vialId, concentrationMgPerMl }, statuses, context);
  if (!change) return null;
  // Without a vial, the banner about an empty or expired one says it already.
  const isVialNotable = isPreselected && vialId !== null;
  if (!change.concentrations && !isVialNotable) return null;

  const { previousVial, concentrations } = formatVialChange(change, context.today, formatter);
  const titleKey = concentrations ? 'otherStrength' : 'otherVial';
  return (
    <Banner
      tone={concentrations ? 'warning' : 'info'}
      title={formatter.t(`logForm.vial.${isEarlierVial ? 'earlierVial' : titleKey}`)}
      text={compact([isVialNotable && !isEarlierVial && previousVial, concentrations]).join(' ')}
    />
  );
}
