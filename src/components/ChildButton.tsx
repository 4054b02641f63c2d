import type { Icon } from 'phosphor-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildPressable } from './ChildPressable';
import { ChildText } from './ChildText';
import { type Accent, accents, colors, controlSizes, spacing } from './theme';

const ICON_SIZE_RATIO = 0.5;
const FONT_SIZE_RATIO = 0.29;

interface ChildButtonProps {
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly icon: Icon;
  readonly iconWeight?: 'bold' | 'fill';
  /** Without an accent the button is white, with a violet icon. */
  readonly accent?: Accent;
  /** The diameter of a round button, or the height of a pill. */
  readonly size?: number;
  /** A width greater than `size` makes a pill. */
  readonly width?: number;
  /** Shown beside the icon of a pill. Use it with `textButtonAccent`. */
  readonly text?: string;
  readonly isPointedAt?: boolean;
}

export const ChildButton = memo(function ChildButton({
  icon: ButtonIcon,
  iconWeight = 'bold',
  accent,
  size = controlSizes.child,
  width = size,
  text,
  ...pressableProps
}: ChildButtonProps): ReactElement {
  const contentColor = accent ? colors.onAccent : accents.violet.fill;
  return (
    <ChildPressable
      {...pressableProps}
      width={width}
      height={size}
      borderRadius={size / 2}
      faceColor={accent?.fill ?? colors.surface}
      edgeColor={accent?.border ?? colors.surfaceEdge}
    >
      <View style={styles.content}>
        <ButtonIcon size={size * ICON_SIZE_RATIO} weight={iconWeight} color={contentColor} />
        {text !== undefined && (
          <ChildText fontSize={size * FONT_SIZE_RATIO} color={contentColor}>
            {text}
          </ChildText>
        )}
      </View>
    </ChildPressable>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
