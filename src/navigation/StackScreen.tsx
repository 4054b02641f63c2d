import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ScreenVisibilityContext } from '../components/ScreenVisibilityContext';
import { useStores } from '../stores/useStores';

import { RouteContent } from './RouteContent';

/** Renders the store's stack entry that has the key of the enclosing navigator route. */
export function StackScreen(): ReactElement {
  const { navigation } = useStores();
  const { key } = useRoute();
  const isFocused = useIsFocused();
  // Read once: a closing screen stays mounted briefly after its entry has left the stack.
  const [entry] = useState(() => navigation.entries.find((candidate) => candidate.key === key));

  return (
    <ErrorBoundary fallback={null} onError={navigation.showErrorScreen}>
      <ScreenVisibilityContext value={isFocused}>
        {entry && <RouteContent route={entry.route} />}
      </ScreenVisibilityContext>
    </ErrorBoundary>
  );
}
