import { type PropsWithChildren, useDeferredValue } from 'react';

/**
 * Mounts `children` in a background render that follows the first one. Use it for the end of a
 * screen, where arriving later moves nothing that is already drawn.
 */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
