import { useDeferredValue, type ReactNode } from 'react';

/** For the lower part of a long screen: the top answers the tap, and sends its requests, first. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
