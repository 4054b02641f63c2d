import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { columnStyle } from '../../components/adult/columnStyle';
import { getContentWidth } from '../../components/adult/getContentWidth';
import { virtualizationProps } from '../../components/adult/virtualizationProps';
import { controlSizes } from '../../components/theme';
import { useSafeAreaSize } from '../../components/useSafeAreaSize';

import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { FocusRequestContext } from './focusRequest';
import type { ListEditor } from './useListEditor';
import { WordRowCard } from './WordRowCard';

/** In dp. A list starts to scroll after 8 to 10 dp, so the drag gesture activates first. */
const DRAG_ACTIVATION_DISTANCE = 5;
/** In screen heights. A dragged row has to stay mounted however far the list scrolls. */
const DRAG_WINDOW_SIZE = 101;

export function WordRowList({ editor }: { readonly editor: ListEditor }): ReactElement {
  const { form, rowFields, rowActions, scroller } = editor;
  const { listRef } = scroller;
  const [isReordering, setIsReordering] = useState(false);
  const { width } = useSafeAreaSize();
  const handleLeft = (width - getContentWidth(width)) / 2;
  return (
    <FocusRequestContext value={editor.focusRequest}>
      <DraggableFlatList
        ref={listRef}
        data={rowFields}
        keyExtractor={(rowField) => rowField.id}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        // The drag gesture blocks scrolling wherever it can start, so it covers only the handles.
        dragHitSlop={{ left: -handleLeft, width: controlSizes.adult }}
        {...virtualizationProps}
        windowSize={isReordering ? DRAG_WINDOW_SIZE : virtualizationProps.windowSize}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={columnStyle}
        onDragBegin={() => setIsReordering(true)}
        onDragEnd={({ from, to }) => {
          setIsReordering(false);
          rowActions.moveRow(from, to);
        }}
        onContainerLayout={scroller.scrollToTarget}
        onScrollBeginDrag={scroller.clearTarget}
        onScrollToIndexFailed={scroller.approachUnrenderedRow}
        ListHeaderComponent={
          <EditorHeader
            control={form.control}
            onNameFocus={scroller.scrollToTop}
            onNameSubmit={() => editor.requestFocus('rows.0.text')}
          />
        }
        ListFooterComponent={
          <EditorFooter
            control={form.control}
            onAddWord={() => rowActions.addRowAfter(rowFields.length - 1)}
            onPasteList={() => editor.setPastedText('')}
          />
        }
        renderItem={({ item, drag, isActive }) => (
          <WordRowCard
            form={form}
            rowActions={rowActions}
            index={rowFields.indexOf(item)}
            isDragging={isActive}
            onDragStart={drag}
            onFocus={scroller.scrollToRow}
          />
        )}
      />
    </FocusRequestContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
