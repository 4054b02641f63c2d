import {
  type NavigationAction,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { type Audience, routeAudiences } from '../stores/navigation/routes';
import type { StackEntry } from '../stores/navigation/RouteStack';
import { useStores } from '../stores/useStores';

import { StackScreen } from './StackScreen';

// The navigator has one route for each audience, since that is what decides the transition. It
// knows no screen by name, so no navigation action or deep link can open one.
type StackParamList = Record<Audience, undefined>;

const Stack = createNativeStackNavigator<StackParamList>();

const fadeOptions: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };

interface AppNavigatorProps {
  readonly onReady: () => void;
}

/** Shows the entries of `NavigationStore` in a native stack. */
export const AppNavigator = observer(function AppNavigator({
  onReady,
}: AppNavigatorProps): ReactElement {
  const { navigation } = useStores();
  const containerRef = useNavigationContainerRef<StackParamList>();
  const [initialState] = useState(() => toNavigatorState(navigation.entries));

  // Deferred, so that an action and the screen change that it causes run in separate tasks.
  const entries = useDeferredValue(navigation.entries);

  // An effect, not a MobX reaction: a reset made during a commit, as after a render error, is lost.
  useEffect(() => {
    containerRef.reset(toNavigatorState(entries));
  }, [containerRef, entries]);

  // Registered after the container's own listener, so Android calls this one first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.canGoBack) return false;
      navigation.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation]);

  // Every change from the store is a reset, so a pop can only be an iOS swipe-back.
  const closeSwipedScreen = ({ data }: { data: { action: NavigationAction } }): void => {
    if (data.action.type === 'POP') navigation.closeScreen();
  };

  return (
    <NavigationContainer ref={containerRef} initialState={initialState} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="child" component={StackScreen} options={fadeOptions} />
        <Stack.Screen name="gate" component={StackScreen} options={fadeOptions} />
        <Stack.Screen
          name="adult"
          component={StackScreen}
          options={{
            gestureEnabled: !navigation.isBackIntercepted,
            // On by default since iOS 26, where it would take over the drag of a slider.
            fullScreenGestureEnabled: false,
          }}
          listeners={{ beforeRemove: closeSwipedScreen }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
});

function toNavigatorState(entries: readonly StackEntry[]): {
  index: number;
  routes: { key: string; name: Audience }[];
} {
  return {
    index: entries.length - 1,
    routes: entries.map(({ key, route }) => ({ key, name: routeAudiences[route.name] })),
  };
}
