import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MediaRow } from '../../components/adult/MediaRow';
import { pressStyles } from '../../components/adult/pressStyles';
import { colors, radii } from '../../components/theme';

import { SwitchIndicator } from './SwitchIndicator';

export const PREVIEW_SIZE = 64;

interface SwitchRowProps {
  readonly label: string;
  readonly caption: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  /** A picture of the setting's current effect, at most `PREVIEW_SIZE` square. */
  readonly children: ReactNode;
}

/** The whole row is the switch, because a platform switch is smaller than a touch target. */
export function SwitchRow({
  label,
  caption,
  isOn,
  onChange,
  children,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={caption}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && pressStyles.pressed}
    >
      <MediaRow
        media={<View style={styles.preview}>{children}</View>}
        title={label}
        message={caption}
        accessory={<SwitchIndicator isOn={isOn} />}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.adultBackground,
    overflow: 'hidden',
  },
});
