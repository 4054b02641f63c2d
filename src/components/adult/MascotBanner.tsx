import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Decoration } from '../Decoration';
import { Mascot } from '../mascot/Mascot';
import { accents, colors, radii, spacing } from '../theme';
import { VerticalGradient } from '../VerticalGradient';

import { AdultText } from './AdultText';
import { useIsLargeText } from './useIsLargeText';

interface MascotBannerProps {
  readonly title: string;
  readonly message: string;
}

/** The violet card at the top of a screen. Large text takes the mascot's room. */
export function MascotBanner({ title, message }: MascotBannerProps): ReactElement {
  const gradientId = useId();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.banner}>
      <Decoration>
        <Svg width="100%" height="100%">
          <VerticalGradient
            id={gradientId}
            topColor={accents.violet.border}
            bottomColor={colors.adultPrimary}
          />
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Circle cx="90%" cy="95%" r={96} fill={colors.onAccent} fillOpacity={0.08} />
          <Circle cx="90%" cy="95%" r={62} fill={colors.onAccent} fillOpacity={0.06} />
        </Svg>
      </Decoration>
      <View accessible style={styles.texts}>
        <AdultText variant="title" color={colors.onAccent}>
          {title}
        </AdultText>
        <AdultText color={colors.onAccent}>{message}</AdultText>
      </View>
      {!isLargeText && <Mascot pose="encouraging" size={100} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.md,
    borderRadius: radii.adultCard,
    backgroundColor: colors.adultPrimary,
    overflow: 'hidden',
  },
  texts: { flex: 1, paddingVertical: spacing.lg },
});
