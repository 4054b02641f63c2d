import { memo, type ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { MascotLayer } from './MascotLayer';
import { blinking } from './mascotMotion';

const EYE_COLOR = '#2B2350';
const EYE_CENTERS_X = [96, 144];

interface MascotEyesProps {
  readonly scale: number;
  readonly gaze: { readonly x: number; readonly y: number };
  readonly isSmiling: boolean;
}

export const MascotEyes = memo(function MascotEyes({
  scale,
  gaze,
  isSmiling,
}: MascotEyesProps): ReactElement {
  return (
    <MascotLayer
      bounds={[80, 84, 80, 32]}
      scale={scale}
      transform={[{ translateX: gaze.x * scale }, { translateY: gaze.y * scale }]}
      loop={{ ...blinking, isPlaying: !isSmiling }}
    >
      {isSmiling ? (
        <Path
          d="M85 104Q96 88 107 104M133 104Q144 88 155 104"
          fill="none"
          stroke={EYE_COLOR}
          strokeWidth={6}
          strokeLinecap="round"
        />
      ) : (
        EYE_CENTERS_X.map((centerX) => (
          <G key={centerX}>
            <Ellipse cx={centerX} cy={100} rx={11.5} ry={13.5} fill={EYE_COLOR} />
            <Circle cx={centerX + 4} cy={94.5} r={4.6} fill="#FFFFFF" />
            <Circle cx={centerX - 4} cy={106} r={2} fill="#FFFFFF" fillOpacity={0.8} />
          </G>
        ))
      )}
    </MascotLayer>
  );
});
