import { memo } from 'react';

import { AmountChartCard } from '../../../components/charts/AmountChartCard';
import { AmountRunsCard } from '../../../components/charts/AmountRunsCard';
import type { Compound } from '../../../types/compound';

/** A peptide's amounts are text, which no axis can show. */
export const AmountsCard = memo(function AmountsCard({ compound }: { compound: Compound }) {
  return compound.kind === 'oil' ? (
    <AmountChartCard compound={compound} />
  ) : (
    <AmountRunsCard compound={compound} />
  );
});
