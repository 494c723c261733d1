import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onInvalidSubmit` after each submit that fails validation, once the errors have rendered. */
export function useInvalidSubmitEffect(
  invalidSubmitCount: number,
  onInvalidSubmit: () => void,
): void {
  const [countAtMount] = useState(invalidSubmitCount);
  const handleInvalidSubmit = useEffectEvent(onInvalidSubmit);
  useEffect(() => {
    if (invalidSubmitCount > countAtMount) handleInvalidSubmit();
  }, [invalidSubmitCount, countAtMount]);
}
