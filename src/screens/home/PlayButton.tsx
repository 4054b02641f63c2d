import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildPressable } from '../../components/ChildPressable';
import { ChildText } from '../../components/ChildText';
import { LoopAnimation } from '../../components/LoopAnimation';
import { pulsing } from '../../components/motion';
import { colors, radii, textButtonAccent } from '../../components/theme';
import { childStrings } from '../../content/strings/childStrings';

interface PlayButtonProps {
  readonly width: number;
  readonly height: number;
  readonly isPointedAt: boolean;
  readonly onPress: () => void;
}

export const PlayButton = memo(function PlayButton({
  width,
  height,
  isPointedAt,
  onPress,
}: PlayButtonProps): ReactElement {
  const discSize = Math.min(height * 0.68, width * 0.35);
  const fontSize = discSize * 0.43;
  return (
    <ChildPressable
      accessibilityLabel={childStrings.play}
      width={width}
      height={height}
      borderRadius={height / 2}
      faceColor={textButtonAccent.fill}
      edgeColor={textButtonAccent.border}
      isPointedAt={isPointedAt}
      onPress={onPress}
    >
      <View style={[styles.content, { paddingHorizontal: (height - discSize) / 2 }]}>
        <LoopAnimation {...pulsing} style={[styles.disc, { width: discSize, height: discSize }]}>
          <PlayIcon size={discSize * 0.56} weight="fill" color={textButtonAccent.fill} />
        </LoopAnimation>
        <ChildText fontSize={fontSize} color={colors.onAccent} style={styles.text}>
          {childStrings.play}
        </ChildText>
      </View>
    </ChildPressable>
  );
});

const styles = StyleSheet.create({
  content: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, textAlign: 'center' },
});
