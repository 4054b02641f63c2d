import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

export const roundStrokeProps = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function StrokePath(pathProps: PathProps): ReactElement {
  return <Path {...roundStrokeProps} {...pathProps} />;
}
