import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '../../components/mascot/Mascot';
import type { MascotPose } from '../../components/mascot/mascotPoses';
import { spacing } from '../../components/theme';
import { useStores } from '../../stores/useStores';

import type { PlayLayout } from './usePlayLayout';

/** The mascot's drawing has an empty margin, which may extend this far beyond the panel, in dp. */
const MASCOT_OVERHANG = 16;

interface ControlPanelProps {
  readonly layout: PlayLayout;
  readonly mascotPose?: MascotPose;
  /** The width of `children` in one row. The mascot shrinks to the width that is left. */
  readonly buttonsWidth: number;
  readonly children: ReactNode;
}

/** The mascot and the buttons of a stage. The buttons are on the side of the writing hand. */
export const ControlPanel = observer(function ControlPanel({
  layout: { isLandscape, panelSize, gap },
  mascotPose,
  buttonsWidth,
  children,
}: ControlPanelProps): ReactElement {
  const { settings, voice } = useStores();
  const { isLeftHanded } = settings.values;
  const rowStyle = isLeftHanded ? styles.reversedRow : styles.row;
  const isMascotOnRight = isLeftHanded !== isLandscape;
  const mascotSize = isLandscape
    ? panelSize.width
    : Math.min(panelSize.width - buttonsWidth + MASCOT_OVERHANG, panelSize.height);
  return (
    <View
      testID="control-panel"
      style={[styles.panel, panelSize, isLandscape ? styles.sidePanel : rowStyle]}
    >
      <View style={isMascotOnRight ? styles.rightMascot : styles.leftMascot}>
        <Mascot pose={mascotPose} isSpeaking={voice.isSpeaking} size={mascotSize} />
      </View>
      <View style={[styles.buttons, rowStyle, isLandscape && styles.sideButtons, { gap }]}>
        {children}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'space-between', paddingBottom: spacing.xs },
  sidePanel: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  leftMascot: { marginLeft: -MASCOT_OVERHANG },
  rightMascot: { marginRight: -MASCOT_OVERHANG, transform: [{ scaleX: -1 }] },
  buttons: { alignItems: 'center', justifyContent: 'center' },
  sideButtons: { flex: 1, width: '100%', flexWrap: 'wrap', alignContent: 'center' },
});
