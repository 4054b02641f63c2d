import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphText } from '../../../components/GlyphText';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { TEN_FRAME_ASPECT_RATIO, TEN_FRAME_CELL_COUNT, TenFrame } from './TenFrame';

/** Fractions of the card's width and height. */
const rowRatios = { digitsWidth: 0.32, digitsHeight: 0.5, frameWidth: 0.54, frameHeight: 0.41 };
const oneFrameRatios = { digitsWidth: 0.8, digitsHeight: 0.4, frameWidth: 0.9, frameHeight: 0.38 };
const twoFrameRatios = { ...oneFrameRatios, digitsHeight: 0.25, frameHeight: 0.27 };

export function NumberContent({
  level,
  accent,
  isBouncing,
  isWide,
  width,
  height,
}: CardContentProps): ReactElement {
  const pictureCount = Number(level.word);
  const frameCount = Math.ceil(pictureCount / TEN_FRAME_CELL_COUNT);
  const columnRatios = frameCount === 1 ? oneFrameRatios : twoFrameRatios;
  const ratios = isWide ? rowRatios : columnRatios;
  const frameWidth = Math.min(
    width * ratios.frameWidth,
    height * ratios.frameHeight * TEN_FRAME_ASPECT_RATIO,
  );
  return (
    <CardRowOrColumn isRow={isWide}>
      <GlyphText
        text={level.word}
        maxWidth={width * ratios.digitsWidth}
        maxHeight={height * ratios.digitsHeight}
        color={accent.fill}
        weight="bold"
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
    </CardRowOrColumn>
  );
}
