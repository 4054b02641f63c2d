import { createRef } from 'react';
import type { FieldArrayWithId } from 'react-hook-form';
import type { FlatList } from 'react-native-gesture-handler';

import type { ListForm } from '../../domain/wordLists/listForm';
import { RestartableTimer } from '../../stores/async/RestartableTimer';

const RETRY_DELAY_MS = 100;

/** Keeps one row of the virtualized list in view. */
export class RowScroller {
  readonly listRef = createRef<FlatList<FieldArrayWithId<ListForm, 'rows'>>>();
  private targetIndex: number | null = null;
  private readonly retryTimer = new RestartableTimer();

  readonly scrollToRow = (index: number): void => {
    this.targetIndex = index;
    this.scrollToTarget();
  };

  /** Waits for a row that has just been added to be part of the list. */
  readonly scrollToNewRow = (index: number): void => {
    this.targetIndex = index;
    this.retryTimer.restart(RETRY_DELAY_MS, this.scrollToTarget);
  };

  readonly scrollToTop = (): void => {
    this.clearTarget();
    this.listRef.current?.scrollToOffset({ offset: 0 });
  };

  /** Call it when the list is resized, as the keyboard does. */
  readonly scrollToTarget = (): void => {
    if (this.targetIndex === null) return;
    this.listRef.current?.scrollToIndex({ index: this.targetIndex, viewPosition: 0.5 });
  };

  /** A row that is not rendered has no offset. Scrolling to an estimate makes the list render it. */
  readonly approachUnrenderedRow = (row: { index: number; averageItemLength: number }): void => {
    this.listRef.current?.scrollToOffset({
      offset: row.index * row.averageItemLength,
      animated: false,
    });
    this.retryTimer.restart(RETRY_DELAY_MS, this.scrollToTarget);
  };

  /** Call it before rows are removed, since `scrollToIndex` throws for an index out of range. */
  readonly clearTarget = (): void => {
    this.targetIndex = null;
    this.retryTimer.cancel();
  };
}
