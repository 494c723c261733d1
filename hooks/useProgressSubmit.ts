import { useState } from 'react';

import type { FractionListener } from '../store/runWithProgress';
import { useSubmit } from './useSubmit';

/** `useSubmit` for a long task that reports its completed fraction. */
export function useProgressSubmit() {
  const { submit, ...status } = useSubmit();
  const [fraction, setFraction] = useState(0);

  const submitWithProgress = (task: (onProgress: FractionListener) => Promise<unknown>) =>
    submit(() => {
      setFraction(0);
      return task(setFraction);
    });

  return { ...status, fraction, submit: submitWithProgress };
}
