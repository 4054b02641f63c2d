import { useEffect } from 'react';

import { useStores } from '../../stores/useStores';

/** While `interceptor` is not null, going back calls it and leaves the screen open. */
export function useBackInterceptor(interceptor: (() => void) | null): void {
  const { navigation } = useStores();
  useEffect(() => {
    navigation.setBackInterceptor(interceptor);
    return () => navigation.setBackInterceptor(null);
  }, [navigation, interceptor]);
}
