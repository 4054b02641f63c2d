import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';

const atRest = { scale: 1 };

// The sequence ends at rest, which is also where reduced motion leaves it.
const pulsing = {
  animate: { scale: [1.08, 1] },
  transition: { type: 'timing', duration: 650, loop: true, repeatReverse: false } as const,
};

const settling = { animate: atRest, transition: { type: 'timing', duration: 150 } as const };

interface MicrophonePulseProps {
  readonly isPlaying: boolean;
  /** In dp. */
  readonly margin: number;
  readonly children: ReactNode;
}

export function MicrophonePulse({
  isPlaying,
  margin,
  children,
}: MicrophonePulseProps): ReactElement {
  return (
    <MotiView
      testID="microphone-pulse"
      from={atRest}
      {...(isPlaying ? pulsing : settling)}
      style={{ margin }}
    >
      {children}
    </MotiView>
  );
}
