import floor from 'lodash/floor';
import { useState } from 'react';

import type { FractionListener } from '../domain/records/mapInChunks';
import { useSubmit } from './useSubmit';

/** `useSubmit` for a long task that reports its completed fraction. */
export function useProgressSubmit() {
  const { submit, ...status } = useSubmit();
  const [fraction, setFraction] = useState(0);

  const submitWithProgress = (task: (onProgress: FractionListener) => Promise<unknown>) =>
    submit(() => {
      setFraction(0);
      // Each change renders the screen, which costs about as much as a step of the task.
      return task((exactFraction) => setFraction(floor(exactFraction, 1)));
    });

  return { ...status, fraction, submit: submitWithProgress };
}
