import type { PropsWithChildren } from 'react';

import { useAppState } from '../../hooks/useAppStore';
import { isStorageEmpty } from '../../store/selectors';
import { SnapshotRecovery } from './SnapshotRecovery';

/** Offers the safety copy in place of Welcome, when storage has wiped itself. */
export function SnapshotGate({ children }: PropsWithChildren) {
  const offer = useAppState((state) =>
    isStorageEmpty(state) && state.snapshotOffer.status !== 'none' ? state.snapshotOffer : null,
  );
  if (!offer) return children;
  return <SnapshotRecovery snapshot={offer.status === 'available' ? offer.snapshot : null} />;
}
