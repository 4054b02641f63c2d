import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { ChildScreen } from '../../src/components/ChildScreen';
import { pressButton } from '../support/app/pressButton';
import { renderListenStage } from '../support/levelPlay/renderStage';

/** Returns one entry for each mounted child screen, from the bottom of the stack to its top. */
function getLoopingFlags(): boolean[] {
  return screen.UNSAFE_getAllByType(ChildScreen).map((childScreen) =>
    within(childScreen)
      .UNSAFE_getAllByType(Animated.View)
      .map((view) => StyleSheet.flatten(view.props.style))
      .some(
        (style) => style.animationIterationCount === 'infinite' && style.animationName !== 'none',
      ),
  );
}

test('stops the looping animations of Home and the grid under a level', async () => {
  await renderListenStage('A');

  expect(getLoopingFlags()).toEqual([false, false, true]);
});

test('restarts the looping animations of the grid when the level closes', async () => {
  await renderListenStage('A');

  await pressButton('Back');

  expect(getLoopingFlags()).toEqual([false, true]);
});
