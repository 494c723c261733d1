import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';
import type { Schedule } from '../../../types/schedule';
import { useRoutineActions } from '../useRoutineActions';

type RoutineMenuProps = { compound: Compound; schedule: Schedule | null; onClose(): void };

export function RoutineMenu({ compound, schedule, onClose }: RoutineMenuProps) {
  const { formatCompoundName } = useFormatter();
  const actions = useRoutineActions(compound, schedule);
  return (
    <ActionSheet isOpen onClose={onClose} title={formatCompoundName(compound)} actions={actions} />
  );
}
