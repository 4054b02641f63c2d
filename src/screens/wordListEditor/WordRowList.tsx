import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { columnStyle } from '../../components/adult/columnStyle';

import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { FocusRequestContext } from './focusRequest';
import type { ListEditor } from './useListEditor';
import { WordRowCard } from './WordRowCard';

/** In dp. With none, the drag gesture takes every touch and the list cannot scroll. */
const DRAG_ACTIVATION_DISTANCE = 5;

export function WordRowList({ editor }: { readonly editor: ListEditor }): ReactElement {
  const { form, rowFields, rowActions, scroller } = editor;
  const { listRef } = scroller;
  return (
    <FocusRequestContext value={editor.focusRequest}>
      <DraggableFlatList
        ref={listRef}
        data={rowFields}
        keyExtractor={(rowField) => rowField.id}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={columnStyle}
        onDragEnd={({ from, to }) => rowActions.moveRow(from, to)}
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
