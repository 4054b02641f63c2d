import type { ReactElement, ReactNode } from 'react';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import { LoopAnimation } from '../../components/LoopAnimation';

const DURATION_MS = 640;

const bounce: CSSAnimationKeyframes = {
  '0%': { transform: [{ translateY: 0 }, { scale: 1 }] },
  '40%': { transform: [{ translateY: -6 }, { scale: 1.08 }] },
  '75%': { transform: [{ translateY: 1 }, { scale: 0.98 }] },
  '100%': { transform: [{ translateY: 0 }, { scale: 1 }] },
};

interface BounceProps {
  readonly isPlaying: boolean;
  readonly children: ReactNode;
}

export function Bounce({ isPlaying, children }: BounceProps): ReactElement {
  return (
    <LoopAnimation keyframes={bounce} durationMs={DURATION_MS} isPlaying={isPlaying}>
      {children}
    </LoopAnimation>
  );
}
