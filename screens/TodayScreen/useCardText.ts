import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { createCardText } from './cardText';

/** Renders the calling component again on every minute tick. */
export function useCardText() {
  const formatter = useFormatter();
  const nowMs = useAppState((state) => state.nowMs);
  return createCardText(formatter, nowMs);
}
