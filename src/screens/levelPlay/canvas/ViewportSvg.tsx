import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';

import type { GlyphViewport } from '../../../domain/touch/glyphViewport';

interface ViewportSvgProps extends SvgProps {
  readonly viewport: GlyphViewport;
}

/** A layer of the canvas whose children are in glyph units. */
export function ViewportSvg({ viewport, ...svgProps }: ViewportSvgProps): ReactElement {
  const { minX, minY, width, height, scale } = viewport;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${minX} ${minY} ${width / scale} ${height / scale}`}
      style={StyleSheet.absoluteFill}
      {...svgProps}
    />
  );
}
