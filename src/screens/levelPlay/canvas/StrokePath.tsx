import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import { roundStrokeProps } from './canvasStyle';

export function StrokePath(pathProps: PathProps): ReactElement {
  return <Path {...roundStrokeProps} {...pathProps} />;
}
