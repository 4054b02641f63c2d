import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/**
 * Mounts `children` in a background render, which React splits into short tasks. A screen's
 * transition can then start as soon as its backdrop has rendered.
 */
export function DeferredMount({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
