import { memo, type ReactElement, useId } from 'react';
import { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { VerticalGradient } from '../VerticalGradient';

import { MascotLayer } from './MascotLayer';

/** The crest, the body, the belly, the eye patches and the cheeks. */
export const MascotBody = memo(function MascotBody({
  scale,
}: {
  readonly scale: number;
}): ReactElement {
  const bodyGradientId = useId();
  const bellyGradientId = useId();
  return (
    <MascotLayer bounds={[54, 4, 132, 190]} scale={scale}>
      <Defs>
        <RadialGradient id={bodyGradientId} cx="38%" cy="25%" fx="38%" fy="25%" r="85%">
          <Stop offset={0} stopColor="#6FE9C4" />
          <Stop offset={0.6} stopColor="#21C2A6" />
          <Stop offset={1} stopColor="#0E9A95" />
        </RadialGradient>
      </Defs>
      <VerticalGradient id={bellyGradientId} topColor="#FFF0A8" bottomColor="#FFD052" />
      <Path d="M116 56C92 50 82 28 92 21C103 15 118 36 116 56Z" fill="#FFC23C" />
      <Path d="M124 56C148 50 160 32 151 23C140 15 122 36 124 56Z" fill="#FF9440" />
      <Path d="M120 58C102 38 106 6 121 6C136 6 137 38 120 58Z" fill="#FF5F6D" />
      <Path
        d="M120 46C163 46 184 80 184 124C184 168 160 192 120 192C80 192 56 168 56 124C56 80 77 46 120 46Z"
        fill={`url(#${bodyGradientId})`}
      />
      <Path
        d="M120 138C146 138 160 158 157 181C147 189 135 192 120 192C105 192 93 189 83 181C80 158 94 138 120 138Z"
        fill={`url(#${bellyGradientId})`}
      />
      <Path
        d="M104 164q6 7 12 0M124 164q6 7 12 0M114 175q6 7 12 0"
        fill="none"
        stroke="#F2B233"
        strokeWidth={2.6}
        strokeLinecap="round"
      />
      <Ellipse cx={95} cy={102} rx={27} ry={29} fill="#FFFDF6" />
      <Ellipse cx={145} cy={102} rx={27} ry={29} fill="#FFFDF6" />
      <Ellipse cx={82} cy={120} rx={9} ry={6} fill="#FF8FA3" fillOpacity={0.75} />
      <Ellipse cx={158} cy={120} rx={9} ry={6} fill="#FF8FA3" fillOpacity={0.75} />
    </MascotLayer>
  );
});
