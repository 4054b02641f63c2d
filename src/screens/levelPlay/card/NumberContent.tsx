import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CardContentProps } from './cardContentProps';
import { TEN_FRAME_CELL_COUNT, TenFrame } from './TenFrame';
import { GlyphText } from '../../../components/GlyphText';

export function NumberContent({
  level,
  accent,
  isBouncing,
  width,
  height,
}: CardContentProps): ReactElement {
  const pictureCount = Number(level.word);
  const frameCount = Math.ceil(pictureCount / TEN_FRAME_CELL_COUNT);
  const isSingleFrame = frameCount === 1;
  const frameWidth = Math.min(width * 0.9, height * (isSingleFrame ? 1 : 0.7));
  return (
    <>
      <GlyphText
        text={level.word}
        maxWidth={width * 0.8}
        maxHeight={height * (isSingleFrame ? 0.4 : 0.28)}
        color={accent.fill}
      />
      <View style={{ gap: height * 0.02 }}>
        {Array.from({ length: frameCount }, (_, frameIndex) => (
          <TenFrame
            key={frameIndex}
            pictureName={level.pictureAsset}
            pictureCount={pictureCount - frameIndex * TEN_FRAME_CELL_COUNT}
            width={frameWidth}
            color={accent.background}
            isBouncing={isBouncing}
          />
        ))}
      </View>
    </>
  );
}
