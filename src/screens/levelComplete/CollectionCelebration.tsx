import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollectionIcon } from '../../components/CollectionIcon';
import { Entrance } from '../../components/Entrance';
import { LoopAnimation } from '../../components/LoopAnimation';
import { pulsing } from '../../components/motion';
import { Picture } from '../../components/Picture';
import { accents, colors, radii } from '../../components/theme';
import { childStrings } from '../../content/strings/childStrings';
import type { LevelCollection } from '../../domain/levels/levelCollection';

import { CheeringMascot } from './CheeringMascot';
import { Ribbon } from './Ribbon';
import { Sunburst } from './Sunburst';

/** In dp at a `scale` of 1. */
const MASCOT_SIZE = 164;
const AWARD_SIZE = 96;
const SUNBURST_SIZE = 520;

interface CollectionCelebrationProps {
  readonly collection: LevelCollection;
  /** False while the stars are still landing. */
  readonly areAwardsVisible: boolean;
  readonly scale: number;
}

/** The mascot on a ribbon, between a medal with the collection's picture and a trophy. */
export function CollectionCelebration({
  collection,
  areAwardsVisible,
  scale,
}: CollectionCelebrationProps): ReactElement {
  const awardSize = AWARD_SIZE * scale;
  return (
    <View style={styles.celebration}>
      {areAwardsVisible && <Sunburst size={SUNBURST_SIZE * scale} />}
      <View style={[styles.row, { width: MASCOT_SIZE * scale + 2 * awardSize }]}>
        {areAwardsVisible && (
          <Entrance style={[styles.medal, { width: awardSize, height: awardSize }]}>
            <CollectionIcon
              collection={collection}
              size={awardSize * 0.6}
              maxWidth={awardSize * 0.72}
            />
          </Entrance>
        )}
        <CheeringMascot size={MASCOT_SIZE * scale} />
        {areAwardsVisible && (
          <Entrance>
            <LoopAnimation {...pulsing}>
              <Picture name="trophy" size={awardSize} />
            </LoopAnimation>
          </Entrance>
        )}
      </View>
      <Ribbon text={childStrings.collectionComplete} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  celebration: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 7,
    borderColor: accents.amber.fill,
    backgroundColor: colors.surface,
  },
});
