import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelPicture } from '../../../components/LevelPicture';
import { radii } from '../../../components/theme';
import type { Level } from '../../../domain/levels/level';
import { Bounce } from '../Bounce';

const PICTURE_SIZE_RATIO = 0.72;

interface PictureDiscProps {
  readonly level: Level;
  readonly size: number;
  readonly color: string;
  readonly isBouncing: boolean;
}

export function PictureDisc({ level, size, color, isBouncing }: PictureDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Bounce isPlaying={isBouncing}>
        <LevelPicture level={level} size={size * PICTURE_SIZE_RATIO} />
      </Bounce>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
