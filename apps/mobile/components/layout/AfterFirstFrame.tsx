import { useDeferredValue, type ReactNode } from 'react';

/** For the heavy part of a screen: the rest answers the tap and starts the transition, and this follows. */
export function AfterFirstFrame({
  children,
  meanwhile = null,
}: {
  children: ReactNode;
  meanwhile?: ReactNode;
}): ReactNode {
  return useDeferredValue<ReactNode>(children, meanwhile);
}
