import type { Icon } from 'phosphor-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from './Badge';
import { ChildButton } from './ChildButton';
import { ChildCard } from './ChildCard';
import { ChildText } from './ChildText';
import { Entrance } from './Entrance';
import { Mascot } from './mascot/Mascot';
import { Picture } from './Picture';
import { accents, colors, controlSizes, radii, spacing, textButtonAccent } from './theme';
import { useDeviceSizes } from './useDeviceSizes';
import { useSafeAreaSize } from './useSafeAreaSize';

const DISC_HEIGHT_RATIO = 0.29;

const phoneSizes = {
  maxWidth: 400,
  maxDisc: 220,
  gap: spacing.xl,
  font: 24,
  maxTextWidth: 290,
  mascot: 140,
  button: controlSizes.childMain,
};
const tabletSizes = {
  maxWidth: 600,
  maxDisc: 340,
  gap: spacing.xxl,
  font: 34,
  maxTextWidth: 430,
  mascot: 230,
  button: 124,
};

interface ChildNoticeProps {
  readonly pictureName: string;
  readonly badgeIcon?: Icon;
  readonly message: string;
  readonly isSpeaking: boolean;
  readonly button?: Omit<ComponentProps<typeof ChildButton>, 'accent' | 'size' | 'width'>;
}

/** Fills a `ChildScreen` with a picture and a message, above the mascot and at most one button. */
export function ChildNotice({
  pictureName,
  badgeIcon: BadgeIcon,
  message,
  isSpeaking,
  button,
}: ChildNoticeProps): ReactElement {
  const { height } = useSafeAreaSize();
  const sizes = useDeviceSizes(phoneSizes, tabletSizes);
  const discSize = Math.min(sizes.maxDisc, height * DISC_HEIGHT_RATIO);
  return (
    <View style={[styles.notice, { maxWidth: sizes.maxWidth }]}>
      <Entrance style={styles.cardArea}>
        <ChildCard style={{ gap: sizes.gap, paddingVertical: sizes.gap }}>
          <View style={[styles.disc, { width: discSize, height: discSize }]}>
            <Picture name={pictureName} size={discSize * 0.72} />
            {BadgeIcon && (
              <Badge
                size={discSize * 0.27}
                backgroundColor={accents.coral.fill}
                position={styles.badge}
              >
                <BadgeIcon size={discSize * 0.15} weight="bold" color={colors.onAccent} />
              </Badge>
            )}
          </View>
          <ChildText
            role="alert"
            fontSize={sizes.font}
            style={[styles.message, { maxWidth: sizes.maxTextWidth }]}
          >
            {message}
          </ChildText>
        </ChildCard>
      </Entrance>
      <View style={styles.footer}>
        <Mascot pose="encouraging" isSpeaking={isSpeaking} size={sizes.mascot} />
        {button && (
          <ChildButton
            {...button}
            accent={textButtonAccent}
            size={sizes.button}
            width={sizes.button * 1.9}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  cardArea: { flexGrow: 3, justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: accents.blue.background,
  },
  badge: { top: '56%', right: '12%' },
  message: { textAlign: 'center' },
  footer: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.lg,
  },
});
