import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlyphText } from '../../../components/GlyphText';

import type { CardContentProps } from './cardContentProps';
import { CardRowOrColumn } from './CardRowOrColumn';
import { TEN_FRAME_CELL_COUNT, TenFrame } from './TenFrame';

/** Fractions of the card's width and height. */
const rowRatios = { digitsWidth: 0.32, digitsHeight: 0.5, frameWidth: 0.54 };
const oneFrameRatios = { digitsWidth: 0.8, digitsHeight: 0.4, frameWidth: 0.9 };
const twoFrameRatios = { ...oneFrameRatios, digitsHeight: 0.28 };

export function NumberContent({
  level,
  accent,
  isBouncing,
  isLandscape,
  width,
  height,
}: CardContentProps): ReactElement {
  const pictureCount = Number(level.word);
  const frameCount = Math.ceil(pictureCount / TEN_FRAME_CELL_COUNT);
  const columnRatios = frameCount === 1 ? oneFrameRatios : twoFrameRatios;
  const ratios = isLandscape ? rowRatios : columnRatios;
  // Below the digits, two frames run out of height before they run out of width.
  const maxFrameWidth = height * (ratios === twoFrameRatios ? 0.7 : 1);
  return (
    <CardRowOrColumn isRow={isLandscape}>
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
            width={Math.min(width * ratios.frameWidth, maxFrameWidth)}
            color={accent.background}
            isBouncing={isBouncing}
          />
        ))}
      </View>
    </CardRowOrColumn>
  );
}
