import { useEffect, useReducer } from 'react';

const REFRESH_INTERVAL_MS = 250;

/**
 * Renders the calling component periodically, because the fakes are plain objects without change
 * events. Returns a function that renders it at once.
 */
export function usePeriodicRefresh(): () => void {
  const [, refreshComponent] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(refreshComponent, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return refreshComponent;
}
