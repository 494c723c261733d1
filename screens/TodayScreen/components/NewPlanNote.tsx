import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { findNewPlan, getPlanDate } from '../../../domain/compounds/planChanges';
import type { CompoundSummary, DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { formatPlanChange } from '../../../utils/format/planText';
import { CardNote } from './CardNote';

/** Shown while the routine's next injection is the first under a new planned amount. */
export function NewPlanNote({ item }: { item: DueItem | CompoundSummary }) {
  const formatter = useFormatter();
  const { t, timeZone } = formatter;
  const planDate = getPlanDate(useToday(), 'slot' in item ? item.slot.key : null);
  const change = findNewPlan(item.compound, planDate, { lastLog: item.lastLog, timeZone });
  if (!change) return null;
  const text = t('plan.firstInjection', { change: formatPlanChange(change, formatter) });
  return <CardNote icon={ClipboardList} text={text} />;
}
