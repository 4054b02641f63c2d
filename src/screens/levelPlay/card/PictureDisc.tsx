import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelPicture } from '../../../components/LevelPicture';
import { radii } from '../../../components/theme';
import type { Level } from '../../../domain/levels/level';
import { Bounce } from '../Bounce';

interface PictureDiscProps {
  readonly level: Level;
  readonly size: number;
  readonly color: string;
  readonly isBouncing: boolean;
}

export function PictureDisc({ level, size, color, isBouncing }: PictureDiscProps): ReactElement {
  // A letter tile fills its square, so its corners need more room than a picture's.
  const pictureSize = size * (level.kind === 'custom' ? 0.62 : 0.72);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Bounce isPlaying={isBouncing}>
        <LevelPicture level={level} size={pictureSize} />
      </Bounce>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
