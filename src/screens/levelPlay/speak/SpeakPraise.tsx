import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChildText } from '../../../components/ChildText';
import { Decoration } from '../../../components/Decoration';
import { Entrance } from '../../../components/Entrance';
import {
  accents,
  colors,
  radii,
  shadows,
  spacing,
  textButtonAccent,
} from '../../../components/theme';
import type { Size } from '../../../domain/touch/glyphViewport';
import { useStores } from '../../../stores/useStores';
import { SparkleBurst } from '../SparkleBurst';

const SPARKLE_DURATION_MS = 1400;

interface SpeakPraiseProps {
  readonly cardSize: Size;
}

/** Outlines the card in green, with a burst of stars and the praise that the voice is saying. */
export const SpeakPraise = observer(function SpeakPraise({
  cardSize,
}: SpeakPraiseProps): ReactElement {
  const { currentUtterance } = useStores().voice;
  const shorterSide = Math.min(cardSize.width, cardSize.height);
  const fontSize = shorterSide * 0.08;
  return (
    <>
      <Decoration style={styles.outline} />
      <SparkleBurst radius={shorterSide * 0.48} durationMs={SPARKLE_DURATION_MS} />
      {currentUtterance !== null && (
        <Entrance style={[styles.banner, { bottom: -1.25 * fontSize }]}>
          <ChildText fontSize={fontSize} color={colors.onAccent}>
            {currentUtterance}
          </ChildText>
        </Entrance>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  outline: { borderRadius: radii.childCard, borderWidth: 6, borderColor: accents.green.fill },
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: textButtonAccent.fill,
    boxShadow: shadows.badge,
  },
});
