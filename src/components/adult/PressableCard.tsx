import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { cardStyle } from './AdultCard';
import { pressStyles } from './pressStyles';

interface PressableCardProps extends PressableProps {
  readonly accessibilityLabel: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function PressableCard({ style, ...pressableProps }: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [cardStyle, style, pressed && pressStyles.pressed]}
      {...pressableProps}
    />
  );
}
