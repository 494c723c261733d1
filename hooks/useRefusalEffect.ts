import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onRefusal` after each refused attempt to save, once the errors have rendered. */
export function useRefusalEffect(refusalCount: number, onRefusal: () => void): void {
  const [countAtMount] = useState(refusalCount);
  const handleRefusal = useEffectEvent(onRefusal);
  useEffect(() => {
    if (refusalCount > countAtMount) handleRefusal();
  }, [refusalCount, countAtMount]);
}
