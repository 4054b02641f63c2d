import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AdultCard } from '../../components/adult/AdultCard';
import { AdultText } from '../../components/adult/AdultText';
import { Picture } from '../../components/Picture';
import { spacing } from '../../components/theme';
import { worksheetStrings } from '../../content/strings/worksheetStrings';
import type { Level } from '../../domain/levels/level';
import type { LetterCase } from '../../domain/settings/settings';
import { createWorksheetRow } from '../../domain/worksheets/createWorksheetRow';
import type { Drawing } from '../../domain/worksheets/drawing';

const PICTURE_SIZE = 64;
/** A phone shows the row at a third of its printed size, where the printed strokes would fade. */
const STROKE_SCALE = 1.5;

interface RowPreviewProps {
  readonly level: Level;
  readonly letterCase: LetterCase;
}

/** Shows the same drawings that the sheet prints for `level`. */
export const RowPreview = memo(function RowPreview({
  level,
  letterCase,
}: RowPreviewProps): ReactElement {
  const { picture, pictureName, text, lines } = createWorksheetRow(level, letterCase);
  const scale = PICTURE_SIZE / picture.width;
  return (
    <AdultCard style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={worksheetStrings.formatPreviewLabel(text)}
        style={styles.row}
      >
        <View style={styles.picture}>
          <DrawingPaths drawing={picture} />
          {pictureName !== null &&
            picture.imageFrames.map(({ x, y, size }, index) => (
              <View key={index} style={[styles.imageFrame, { left: x * scale, top: y * scale }]}>
                <Picture name={pictureName} size={size * scale} />
              </View>
            ))}
        </View>
        <View style={styles.lines}>
          <DrawingPaths drawing={lines} />
        </View>
      </View>
      <AdultText variant="caption">{worksheetStrings.previewCaption}</AdultText>
    </AdultCard>
  );
});

function DrawingPaths({ drawing }: { readonly drawing: Drawing }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      {drawing.paths.map((path, index) => (
        <Path
          key={index}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...path}
          strokeWidth={path.strokeWidth * STROKE_SCALE}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  imageFrame: { position: 'absolute' },
  lines: { flex: 1, aspectRatio: 3 },
});
