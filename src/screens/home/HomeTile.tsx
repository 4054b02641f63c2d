import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildPressable } from '../../components/ChildPressable';
import { ChildText } from '../../components/ChildText';
import { LockBadge } from '../../components/LockBadge';
import { StarTotal } from '../../components/StarTotal';
import { type Accent, colors } from '../../components/theme';
import { TrophyBadge } from '../../components/TrophyBadge';
import { useDeviceSizes } from '../../components/useDeviceSizes';
import { getTileLabel, type TileStatus } from '../../content/strings/childStrings';

const PICTURE_SIZE_RATIO = 0.86;

const phoneSizes = { radius: 28, padding: 6, caption: 32, font: 18, badge: 40 };
const tabletSizes = { radius: 40, padding: 10, caption: 54, font: 27, badge: 56 };

interface HomeTileProps {
  readonly name: string;
  readonly status: TileStatus;
  readonly accent: Accent;
  readonly width: number;
  readonly height: number;
  readonly renderPicture: (size: number) => ReactElement;
  readonly onPress: () => void;
}

export function HomeTile({
  name,
  status,
  accent,
  width,
  height,
  renderPicture,
  onPress,
}: HomeTileProps): ReactElement {
  const { radius, padding, caption, font, badge } = useDeviceSizes(phoneSizes, tabletSizes);
  const panelHeight = height - padding - caption;
  const panelStyle = {
    height: panelHeight,
    marginTop: padding,
    marginHorizontal: padding,
    borderRadius: radius - padding,
    backgroundColor: accent.background,
  };
  return (
    <ChildPressable
      accessibilityLabel={getTileLabel(name, status)}
      width={width}
      height={height}
      borderRadius={radius}
      faceColor={colors.surface}
      edgeColor={accent.fill}
      onPress={onPress}
    >
      <View style={[styles.panel, panelStyle]}>
        {renderPicture(panelHeight * PICTURE_SIZE_RATIO)}
      </View>
      <View style={[styles.caption, { height: caption, paddingHorizontal: radius / 2 }]}>
        <ChildText fontSize={font} numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
          {name}
        </ChildText>
        <StarTotal starCount={status.starCount} fontSize={font * 0.86} />
      </View>
      {status.isLocked ? (
        <LockBadge size={badge} />
      ) : (
        status.isComplete && <TrophyBadge size={badge * 1.15} />
      )}
    </ChildPressable>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  caption: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
