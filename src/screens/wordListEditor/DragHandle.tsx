import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, controlSizes } from '../../components/theme';
import { editorStrings } from '../../content/strings/wordListStrings';

const accessibilityActions = [
  { name: 'moveUp', label: editorStrings.moveUp },
  { name: 'moveDown', label: editorStrings.moveDown },
];

interface DragHandleProps {
  readonly index: number;
  readonly onDragStart: () => void;
  /** A screen reader's alternative to dragging. */
  readonly onMove: (fromIndex: number, toIndex: number) => void;
}

export const DragHandle = memo(function DragHandle({
  index,
  onDragStart,
  onMove,
}: DragHandleProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={editorStrings.formatReorderLabel(index + 1)}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
      onPressIn={onDragStart}
      style={styles.handle}
    >
      <DotsSixVerticalIcon size={24} weight="bold" color={colors.secondaryText} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  handle: {
    width: controlSizes.adult,
    height: controlSizes.adult,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
