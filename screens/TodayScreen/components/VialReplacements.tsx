import { memo } from 'react';

import { Banner } from '../../../components/feedback/Banner';
import { listVialsToReplace } from '../../../domain/history/today';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import { useToday } from '../../../hooks/useToday';
import { findById } from '../../../store/recordLists';

/** Follows a low or expiring vial's warning once that vial is used up or expired. */
export const VialReplacements = memo(function VialReplacements() {
  const { t, formatCompoundName } = useFormatter();
  const navigateWithinLimit = useLimitedNavigation();
  const today = useToday();
  const vials = useAppState((state) => state.vials);
  const schedules = useAppState((state) => state.schedules);
  const compounds = useAppState((state) => state.compounds);
  const logIndex = useAppState((state) => state.logIndex);

  return listVialsToReplace({ vials, schedules }, logIndex, today).map(({ vial, state }) => {
    const { compoundId } = vial;
    const name = formatCompoundName(findById(compounds, compoundId));
    return (
      <Banner
        key={vial.id}
        title={t(state === 'empty' ? 'today.vial.empty' : 'today.vial.expired', { name })}
        actionLabel={t('logForm.vial.add')}
        onPress={() => navigateWithinLimit({ name: 'VialForm', params: { compoundId } })}
      />
    );
  });
});
