import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '../../../components/Picture';
import { colors } from '../../../components/theme';
import { Bounce } from '../Bounce';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;
export const TEN_FRAME_CELL_COUNT = COLUMN_COUNT * ROW_COUNT;
export const TEN_FRAME_ASPECT_RATIO = COLUMN_COUNT / ROW_COUNT;

interface TenFrameProps {
  readonly pictureName: string;
  /** A count above ten fills the frame. */
  readonly pictureCount: number;
  readonly width: number;
  readonly color: string;
  readonly isBouncing: boolean;
}

export function TenFrame({
  pictureName,
  pictureCount,
  width,
  color,
  isBouncing,
}: TenFrameProps): ReactElement {
  const gap = width * 0.017;
  const cellSize = (width - (COLUMN_COUNT + 1) * gap) / COLUMN_COUNT;
  const cellStyle = { width: cellSize, height: cellSize, borderRadius: cellSize / 4 };
  return (
    <View style={{ gap, padding: gap, borderRadius: cellSize / 4 + gap, backgroundColor: color }}>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, cellStyle]}>
              {rowIndex * COLUMN_COUNT + columnIndex < pictureCount && (
                <Bounce isPlaying={isBouncing}>
                  <Picture name={pictureName} size={cellSize * 0.86} />
                </Bounce>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
