import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChildText } from '../../../components/ChildText';
import { Decoration } from '../../../components/Decoration';
import { Entrance } from '../../../components/Entrance';
import { accents, colors, radii, shadows, textButtonAccent } from '../../../components/theme';
import type { Size } from '../../../domain/touch/glyphViewport';
import { useStores } from '../../../stores/useStores';
import { SparkleBurst } from '../SparkleBurst';

const SPARKLE_DURATION_MS = 1400;
const FONT_SIZE_RATIO = 0.07;

interface SpeakPraiseProps {
  readonly cardSize: Size;
}

/** Outlines the card in green, with a burst of stars and the praise that the voice is saying. */
export const SpeakPraise = observer(function SpeakPraise({
  cardSize,
}: SpeakPraiseProps): ReactElement {
  const { currentUtterance } = useStores().voice;
  const shorterSide = Math.min(cardSize.width, cardSize.height);
  const fontSize = shorterSide * FONT_SIZE_RATIO;
  const bannerStyle = {
    height: 2 * fontSize,
    bottom: -1.4 * fontSize,
    paddingHorizontal: fontSize,
  };
  return (
    <>
      <Decoration style={styles.outline} />
      <SparkleBurst size={shorterSide} durationMs={SPARKLE_DURATION_MS} />
      {currentUtterance !== null && (
        <Entrance style={[styles.banner, bannerStyle]}>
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
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: textButtonAccent.fill,
    boxShadow: shadows.badge,
  },
});
