import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the fold: the top of the screen answers the tap, and this follows. */
export function AfterFirstFrame({
  children,
  meanwhile = null,
}: {
  children: ReactNode;
  meanwhile?: ReactNode;
}): ReactNode {
  return useDeferredValue<ReactNode>(children, meanwhile);
}
