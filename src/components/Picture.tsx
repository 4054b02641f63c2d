import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

import { getPicture } from '../content/pictures';

interface PictureProps {
  readonly name: string;
  readonly size: number;
}

/** A square bundled picture. It is decorative: the control or card around it has the label. */
export const Picture = memo(function Picture({ name, size }: PictureProps): ReactElement {
  return (
    <Image
      source={getPicture(name)}
      contentFit="contain"
      accessible={false}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
});
